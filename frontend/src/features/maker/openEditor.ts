import { router } from 'expo-router';

import type { EditorSource } from '@/services/maker/openEditorSession';

export function openEditor(source: EditorSource): void {
  // Unlike `push`, `navigate` opens one editor for a double tap.
  router.navigate({ pathname: '/editor', params: source });
}
