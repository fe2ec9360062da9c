import type { FileStore } from '@/services/platform/fileStore';
import type { KeyboardBridge } from '@/services/platform/keyboardBridge';

export function createFakeKeyboardBridge(_files: FileStore): KeyboardBridge {
  return { getKeyboardStatus: async () => 'on' };
}
