import { Platform } from 'react-native';

import type { KeyboardBridge } from '@/services/platform/keyboardBridge';

import { keyboardBridgeModule } from '../modules/keyboard-bridge';

export const deviceKeyboardBridge: KeyboardBridge = {
  getPhoneSystem: () => (Platform.OS === 'ios' ? 'ios' : 'android'),
  getKeyboardStatus: () => keyboardBridgeModule.getKeyboardStatus(),
  openKeyboardSettings: () => keyboardBridgeModule.openKeyboardSettings(),
  showKeyboardPicker: () => keyboardBridgeModule.showKeyboardPicker(),
};
