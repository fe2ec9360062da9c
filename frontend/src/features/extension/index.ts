export { BrowserExtensionScreen } from './BrowserExtensionScreen';
