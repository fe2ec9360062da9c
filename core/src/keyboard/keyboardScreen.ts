// Ported to Kotlin and Swift: a change here needs the same change in both keyboards.
import { ALL_CHIP_ID, listChips, RECENT_CHIP_ID, type Chip } from './chips';
import { getVisiblePack, type Banner, type KeyboardState } from './keyboardState';
import {
  buildBrowseKeyRow,
  buildCharacterKeyRows,
  PREVIEW_KEY_ROW,
  type Key,
  type KeyboardMode,
} from './keyLayouts';
import { FULL_ACCESS_HINT, MESSAGES, type Message } from './messages';
import type { Pack, PackMeme, PackState } from './pack';

/** After this time a host calls `dismissBanner`. */
export const BANNER_DURATION_MS = 5000;

/** Everything that a host draws. */
export interface KeyboardScreen {
  /** `browse` shows a grid, `search` one row of results, and `typing` only the keys. */
  mode: KeyboardMode;
  setupHint: string | null;
  /** Whether the search field and the chips are shown. */
  hasSearchControls: boolean;
  query: string;
  chips: Chip[];
  selectedChipId: string;
  results: PackMeme[];
  /** Shown in place of empty `results`. */
  notice: Message | null;
  /** Shown in place of `results`. */
  previewedMeme: PackMeme | null;
  downloadingMeme: PackMeme | null;
  banner: Banner | null;
  keyRows: Key[][];
}

const PACK_NOTICES = {
  loading: MESSAGES.loading,
  missing: MESSAGES.missingPack,
  damaged: MESSAGES.damagedPack,
  newer: MESSAGES.newerPack,
};

function explainEmptyResults(pack: Pack, { query, chipId }: KeyboardState): Message {
  if (pack.memes.length === 0) return MESSAGES.emptyLibrary;
  if (query === '') return chipId === RECENT_CHIP_ID ? MESSAGES.emptyRecents : MESSAGES.emptyCollection;
  if (chipId !== ALL_CHIP_ID) return MESSAGES.noResultsInChip;
  return pack.hasOlderMemes ? MESSAGES.noResultsInPack : MESSAGES.noResults;
}

function getNotice(packState: PackState, state: KeyboardState): Message | null {
  if (state.context === null || state.results.length > 0) return null;
  if (state.context.isSensitive) return MESSAGES.hidden;
  return packState.status === 'ready'
    ? explainEmptyResults(packState.pack, state)
    : PACK_NOTICES[packState.status];
}

function buildKeyRows({ previewedMeme, mode, keyPage }: KeyboardState, canSearch: boolean): Key[][] {
  if (previewedMeme) return [PREVIEW_KEY_ROW];
  return mode === 'browse'
    ? [buildBrowseKeyRow(canSearch)]
    : buildCharacterKeyRows(keyPage, mode === 'typing');
}

export function buildScreen(packState: PackState, state: KeyboardState): KeyboardScreen {
  const pack = getVisiblePack(packState, state);
  const isTyping = state.mode === 'typing';
  return {
    mode: state.mode,
    setupHint: state.context?.hasFullAccess === false && !isTyping ? FULL_ACCESS_HINT : null,
    hasSearchControls: pack !== null && !isTyping && state.previewedMeme === null,
    query: state.query,
    chips: pack ? listChips(pack) : [],
    selectedChipId: state.chipId,
    results: state.results,
    notice: getNotice(packState, state),
    previewedMeme: state.previewedMeme,
    downloadingMeme: state.downloadingMeme,
    banner: state.banner,
    keyRows: buildKeyRows(state, pack !== null),
  };
}
