const PACK_DIRECTORY = 'shared/pack';

export const PACK_INDEX_PATH = `${PACK_DIRECTORY}/index.json`;
export const PACK_THUMBS_DIRECTORY = `${PACK_DIRECTORY}/thumbs`;
export const PACK_MEDIA_DIRECTORY = `${PACK_DIRECTORY}/media`;
