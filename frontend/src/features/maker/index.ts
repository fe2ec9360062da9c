export { MakerScreen } from './MakerScreen';
