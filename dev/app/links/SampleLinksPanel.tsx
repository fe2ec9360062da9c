export function SampleLinksPanel() {
  return null;
}
