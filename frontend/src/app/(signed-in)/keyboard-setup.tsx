export { KeyboardSetupScreen as default } from '@/features/keyboard';
