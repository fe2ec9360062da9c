export type KeyboardStatus = 'on' | 'off' | 'unknown';

export interface KeyboardBridge {
  getKeyboardStatus(): Promise<KeyboardStatus>;
}
