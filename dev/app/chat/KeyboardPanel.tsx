export function KeyboardPanel() {
  return null;
}
