/** Whether the keyboard is enabled in the system's settings. */
export type KeyboardStatus = 'on' | 'off' | 'unknown';
export type PhoneSystem = 'android' | 'ios';

export interface KeyboardBridge {
  getPhoneSystem(): PhoneSystem;
  getKeyboardStatus(): Promise<KeyboardStatus>;
  openKeyboardSettings(): Promise<void>;
  /** Android only: iOS has no API that lets an app list or switch keyboards. */
  showKeyboardPicker(): Promise<void>;
}
