export { UnclaimedSharesPrompt } from './UnclaimedSharesPrompt';
