// Ported to Kotlin and Swift: a change here needs the same change in both keyboards.
import { ALL_CHIP_ID } from './chips';
import type { InputContext } from './keyboardHost';
import type { KeyboardMode, KeyPage } from './keyLayouts';
import type { Message } from './messages';
import type { Pack, PackMeme, PackState } from './pack';

export interface Banner {
  message: Message;
  /** When set, the banner has a Share button for this meme. */
  shareableMeme: PackMeme | null;
}

/** The state of the keyboard in one field. It is discarded when the user leaves the field. */
export interface KeyboardState {
  /** Null while no field has the focus. */
  context: InputContext | null;
  /** Most recently sent first. */
  recentIds: string[];
  mode: KeyboardMode;
  keyPage: KeyPage;
  query: string;
  chipId: string;
  results: PackMeme[];
  previewedMeme: PackMeme | null;
  downloadingMeme: PackMeme | null;
  banner: Banner | null;
}

export function createKeyboardState(): KeyboardState {
  return {
    context: null,
    recentIds: [],
    mode: 'browse',
    keyPage: 'lowercase',
    query: '',
    chipId: ALL_CHIP_ID,
    results: [],
    previewedMeme: null,
    downloadingMeme: null,
    banner: null,
  };
}

/** The pack, if it is readable and the focused field may show it. */
export function getVisiblePack(packState: PackState, { context }: KeyboardState): Pack | null {
  return packState.status === 'ready' && context?.isSensitive === false ? packState.pack : null;
}
