/** Written by the app and read by the keyboards. */
export const PACK_DIRECTORY = 'shared/pack';
export const PACK_INDEX_PATH = `${PACK_DIRECTORY}/index.json`;
export const PACK_ACCESS_PATH = `${PACK_DIRECTORY}/access.json`;
export const PACK_THUMBS_DIRECTORY = `${PACK_DIRECTORY}/thumbs`;
export const PACK_MEDIA_DIRECTORY = `${PACK_DIRECTORY}/media`;

/** Written by the keyboards; the app only deletes from it. */
export const KEYBOARD_DIRECTORY = 'shared/keyboard';
export const KEYBOARD_CACHE_DIRECTORY = `${KEYBOARD_DIRECTORY}/media`;

/** Marks a file that is still being written. */
export const PARTIAL_SUFFIX = '.partial';
