/** Leaves out 0, O, 1, I and L, which are misread from the back of a hall. */
export const JOIN_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";
export const JOIN_CODE_LENGTH = 8;

/** Case, spaces and dashes of any kind don't matter. */
export const normaliseJoinCode = (typed) =>
  typed
    .normalize("NFKC")
    .toUpperCase()
    .replace(/[\s\-_\u00ad\u200b-\u2015\u2212]/g, "");

export const formatJoinCode = (code) => `${code.slice(0, JOIN_CODE_LENGTH / 2)}-${code.slice(JOIN_CODE_LENGTH / 2)}`;
