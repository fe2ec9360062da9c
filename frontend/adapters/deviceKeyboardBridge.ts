import type { KeyboardBridge } from '@/services/platform/keyboardBridge';

export const deviceKeyboardBridge: KeyboardBridge = { getKeyboardStatus: async () => 'unknown' };
