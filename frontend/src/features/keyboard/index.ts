export { KeyboardSettingsRow } from './KeyboardSettingsRow';
