export async function evaluateLinks(
  _setDirectory: string,
): Promise<Record<string, { outcome: string; media: string[] }>> {
  return {};
}
