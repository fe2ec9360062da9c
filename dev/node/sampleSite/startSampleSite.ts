/** Resolves to the function that stops the site. */
export async function startSampleSite(_port: number): Promise<() => Promise<void>> {
  return async () => {};
}
