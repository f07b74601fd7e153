export const MAX_BATCH_MINUTES = 100;
/** Sessions or mood entries in one request. */
export const MAX_BATCH_RECORDS = 50;
/** Room for a full batch of either kind at its worst: seven bytes a sample, or notes made of escapes. */
export const MAX_UPLOAD_BYTES = 192 * 1024;
/** Wide, since a phone's clock may be far off. */
export const LATEST_TS = Date.UTC(2200, 0, 1);
