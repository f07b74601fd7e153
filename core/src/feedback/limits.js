export const MAX_TITLE_CHARS = 200;
export const MAX_BODY_CHARS = 10_000;
export const MAX_QUERY_CHARS = 200;
export const MAX_REPLY_DEPTH = 200;
/** Each keeps the text before it, and one reply carries them all. */
export const MAX_SUBMISSION_EDITS = 30;
export const PREVIEW_CHARS = 280;
export const EDIT_WINDOW_MS = 24 * 60 * 60 * 1000;

export const PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 200;
export const MAX_PASSAGES_PER_HIT = 20;

/** Holds the longest transcript in any script, with its passages' ids, times and speakers. */
export const MAX_ITEM_REQUEST_BYTES = 6 * 1024 * 1024;
