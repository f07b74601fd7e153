// What pandas and R read as missing, true, false or infinite, even in quotes.
const KEYWORD = /^(?:n\/?a|<na>|#n\/?a|#n\/a n\/a|nan|null|none|1\.#(?:ind|qnan)|t|true|f|false|inf|infinity)$/i;

/**
 * Keeps a note text for statistics programs, with the apostrophe that does so for spreadsheets. A note that starts with one gets a
 * second, so taking one off always gives back what was written.
 */
export function noteCell(note) {
  if (!note) return null;
  return note.startsWith("'") || KEYWORD.test(note.trim()) || !Number.isNaN(Number(note)) ? `'${note}` : note;
}
