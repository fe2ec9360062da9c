import { useLocalSearchParams } from 'expo-router';

import { EditorScreen } from '@/features/maker';
import type { EditorSource } from '@/services/maker/openEditorSession';

export default function EditorRoute() {
  return <EditorScreen source={useLocalSearchParams<EditorSource>()} />;
}
