export const CSV_LINE_END = "\r\n";

const STARTS_A_FORMULA = /^(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/;
// Semicolons and tabs are quoted too, since spreadsheets in some locales split on them.
const NEEDS_QUOTES = /[",;\t\r\n]/;

/** One field, by RFC 4180. Text that a spreadsheet would run gets a leading apostrophe; numbers stay numbers; null is empty. */
export function csvField(value) {
  if (typeof value !== "string") return value === null || value === undefined ? "" : String(value);
  const text = STARTS_A_FORMULA.test(value) ? `'${value}` : value;
  return NEEDS_QUOTES.test(text) ? `"${text.replace(/"/g, '""')}"` : text;
}

export const csvLine = (values) => values.map(csvField).join(",") + CSV_LINE_END;

export const csvTable = (header, rows) => csvLine(header) + rows.map(csvLine).join("");
