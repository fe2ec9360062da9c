export { AddEmailScreen } from './AddEmailScreen';
export { SignInScreen } from './SignInScreen';
