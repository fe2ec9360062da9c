import type { KeyboardBridge, KeyboardStatus, PhoneSystem } from '@/services/platform/keyboardBridge';

import { createDevSwitch } from '../devSwitch';

export const keyboardStatusSwitch = createDevSwitch<KeyboardStatus>('keyboardStatus', 'off');
export const phoneSystemSwitch = createDevSwitch<PhoneSystem>('phoneSystem', 'android');

export const browserKeyboardBridge: KeyboardBridge = {
  getPhoneSystem: phoneSystemSwitch.getValue,
  getKeyboardStatus: async () => keyboardStatusSwitch.getValue(),
  // Stands in for a user who turns the keyboard on in the system's Settings.
  openKeyboardSettings: async () => keyboardStatusSwitch.setValue('on'),
  showKeyboardPicker: async () =>
    window.alert('A phone lists its keyboards here. In a browser, open the practice chat from the DEV tab.'),
};
