export { CrashScreen } from './CrashScreen';
export { RootLayout } from './RootLayout';
export { SignedInLayout } from './SignedInLayout';
export { TabsLayout } from './TabsLayout';
