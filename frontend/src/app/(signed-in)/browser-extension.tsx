export { BrowserExtensionScreen as default } from '@/features/extension';
