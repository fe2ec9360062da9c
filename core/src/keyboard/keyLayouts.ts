// Ported to Kotlin and Swift: a change here needs the same change in both keyboards.

/** The width of a full row, in the units of `Key.width`. A narrower row is centered. */
export const KEY_ROW_WIDTH = 20;

export type KeyAction =
  | 'character'
  | 'space'
  | 'backspace'
  | 'enter'
  | 'shift'
  | 'showLetters'
  | 'showNumbers'
  | 'showSymbols'
  | 'showMemes'
  | 'startTyping'
  | 'searchTypedText'
  | 'switchKeyboard'
  | 'closePreview'
  | 'sendPreview';

export interface Key {
  action: KeyAction;
  /** For a `character` key, also the text that it types. Empty for a key that shows an icon. */
  label: string;
  accessibilityLabel: string;
  width: number;
  isHighlighted: boolean;
}

/** The keys edit the query in `search` mode and the chat's field in `typing` mode. */
export type KeyboardMode = 'browse' | 'search' | 'typing';
export type KeyPage = 'lowercase' | 'uppercase' | 'numbers' | 'symbols';

const CHARACTER_ROWS: Record<KeyPage, [string, string, string]> = {
  lowercase: ['qwertyuiop', 'asdfghjkl', 'zxcvbnm'],
  uppercase: ['QWERTYUIOP', 'ASDFGHJKL', 'ZXCVBNM'],
  numbers: ['1234567890', '-/:;()$&@"', ".,?!'#%"],
  symbols: ['[]{}^*+=_\\', '|~<>€£¥•°`', ".,?!'#%"],
};

function createKey(action: KeyAction, label: string, accessibilityLabel: string, width = 3): Key {
  return { action, label, accessibilityLabel, width, isHighlighted: false };
}

const GLOBE_KEY = createKey('switchKeyboard', '', 'Switch keyboard');
const BACKSPACE_KEY = createKey('backspace', '', 'Delete');
const TYPING_KEY = createKey('startTyping', 'ABC', 'Type in the chat');
const NUMBERS_KEY = createKey('showNumbers', '123', 'Numbers');

export const PREVIEW_KEY_ROW: Key[] = [
  GLOBE_KEY,
  createKey('closePreview', 'Back', 'Back', 7),
  { ...createKey('sendPreview', 'Send', 'Send', 10), isHighlighted: true },
];

export function buildBrowseKeyRow(canSearch: boolean): Key[] {
  const wideKey = canSearch
    ? createKey('searchTypedText', 'Search what I typed', 'Search what I typed', 11)
    : createKey('space', 'space', 'Space', 11);
  return [GLOBE_KEY, TYPING_KEY, wideKey, BACKSPACE_KEY];
}

function buildCharacterKeys(characters: string): Key[] {
  return [...characters].map((character) => createKey('character', character, character, 2));
}

/** Search ignores case and symbols, so only `typing` mode has this key. */
function buildModifierKey(page: KeyPage): Key {
  if (page === 'numbers') return createKey('showSymbols', '#+=', 'Symbols');
  if (page === 'symbols') return NUMBERS_KEY;
  return { ...createKey('shift', '', 'Shift'), isHighlighted: page === 'uppercase' };
}

export function buildCharacterKeyRows(page: KeyPage, isTyping: boolean): Key[][] {
  const [topRow, middleRow, bottomRow] = CHARACTER_ROWS[page];
  const hasLetters = page === 'lowercase' || page === 'uppercase';
  return [
    buildCharacterKeys(topRow),
    buildCharacterKeys(middleRow),
    [...(isTyping ? [buildModifierKey(page)] : []), ...buildCharacterKeys(bottomRow), BACKSPACE_KEY],
    [
      GLOBE_KEY,
      hasLetters ? NUMBERS_KEY : createKey('showLetters', 'a–z', 'Letters'),
      createKey('space', 'space', 'Space', 8),
      isTyping ? createKey('enter', '', 'Enter') : TYPING_KEY,
      { ...createKey('showMemes', '', 'Show memes'), isHighlighted: true },
    ],
  ];
}
