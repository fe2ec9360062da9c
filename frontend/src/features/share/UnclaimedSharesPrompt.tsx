export function UnclaimedSharesPrompt() {
  return null;
}
