// Ported to Kotlin and Swift: a change here needs the same change in both keyboards.
import type { KeyboardScreen } from './keyboardScreen';
import type { PackMeme } from './pack';

/** What the system reports about the focused field and the keyboard's permissions. */
export interface InputContext {
  /** The types that the field takes as rich content; they may contain wildcards. Always empty on iOS. */
  acceptedMimes: string[];
  /** A password field, or any field on the lock screen. */
  isSensitive: boolean;
  /** The field asks keyboards to record nothing. */
  isIncognito: boolean;
  /** Always true on Android. */
  hasFullAccess: boolean;
  /** Whether the keyboard may open the share sheet. Always false on iOS. */
  canShare: boolean;
}

/** The system calls of one platform. Methods that return a boolean report whether they succeeded. */
export interface KeyboardHost {
  renderScreen(screen: KeyboardScreen): void;
  insertText(text: string): void;
  deleteBackward(): void;
  pressEnter(): void;
  readTextBeforeCursor(): string;
  switchKeyboard(): void;
  isMediaDownloaded(meme: PackMeme): boolean;
  downloadMedia(meme: PackMeme, onFinish: (isDownloaded: boolean) => void): void;
  insertMedia(meme: PackMeme): boolean;
  copyMedia(meme: PackMeme): boolean;
  shareMedia(meme: PackMeme): boolean;
  saveRecentIds(recentIds: string[]): void;
}
