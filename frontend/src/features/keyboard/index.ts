export { KeyboardSettingsRow } from './KeyboardSettingsRow';
export { KeyboardSetupScreen } from './KeyboardSetupScreen';
