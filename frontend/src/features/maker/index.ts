export { EditorScreen } from './editor/EditorScreen';
export { MakerScreen } from './sources/MakerScreen';
