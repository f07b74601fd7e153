export const MAX_FILE_BYTES = 5 * 1024 * 1024;
export const MAX_TRANSCRIPT_CHARS = 400_000;
export const MAX_PASSAGE_CHARS = 1_500;
export const MAX_PASSAGES = 10_000;
export const MAX_SPEAKER_CHARS = 100;
