export { MemeScreen } from './MemeScreen';
