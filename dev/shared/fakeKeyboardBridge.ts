import type { KeyboardBridge } from '@/services/platform/keyboardBridge';

/** An Android phone whose keyboard is on, for devices without screens. */
export const fakeKeyboardBridge: KeyboardBridge = {
  getPhoneSystem: () => 'android',
  getKeyboardStatus: async () => 'on',
  openKeyboardSettings: () => Promise.resolve(),
  showKeyboardPicker: () => Promise.resolve(),
};
