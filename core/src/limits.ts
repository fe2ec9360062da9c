export const MEGABYTE = 1024 * 1024;
export const GIGABYTE = 1024 * MEGABYTE;

export const MAX_IMAGE_BYTES = 20 * MEGABYTE;
export const MAX_VIDEO_BYTES = 100 * MEGABYTE;
export const MAX_VIDEO_DURATION_MS = 3 * 60_000;
export const MAX_ACCOUNT_BYTES = 25 * GIGABYTE;

/** Larger media gets a second, smaller copy for the keyboard. */
export const MAX_SEND_BYTES = 10 * MEGABYTE;
export const UPLOAD_PART_BYTES = 4 * MEGABYTE;
/** Cloud Functions caps a response at 32 MB. */
export const MAX_RESPONSE_BYTES = 28 * MEGABYTE;
export const SIGNED_URL_TTL_SECONDS = 15 * 60;

export const MAX_TAG_LENGTH = 40;
export const MAX_USER_TAG_COUNT = 100;
export const MAX_COLLECTION_NAME_LENGTH = 40;
export const MAX_TITLE_LENGTH = 300;
export const MAX_URL_LENGTH = 4096;
export const MAX_QUERY_LENGTH = 500;
