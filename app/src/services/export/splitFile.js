const MAX_FILE_ROWS = 1_000_000;
// Each write is a call to the system, which costs more than formatting a minute of rows.
const WRITE_CHARS = 256 * 1024;

/** Writes the rows of `tables`, in that order, to as many files as they need. Each file is valid alone. `startFile(part)` counts from 1. */
export function createSplitFile({ format, tables, startFile }) {
  let part = 0;
  let output = null;
  let openedTables = 0;
  let unwritten = "";

  function flush() {
    output.file.write(unwritten);
    unwritten = "";
  }

  function write(text) {
    if (unwritten.length >= WRITE_CHARS) flush();
    unwritten += text;
  }

  /** Opens every table up to `table`, and returns whether it was open already. */
  function reach(table) {
    const wasOpen = tables[openedTables - 1] === table;
    while (openedTables <= tables.indexOf(table)) write(format.opening(tables[openedTables++]));
    return wasOpen;
  }

  function close() {
    if (!output) return;
    reach(tables[tables.length - 1]);
    if (format.ending) write(format.ending);
    flush();
    output.file.close();
    output = null;
    openedTables = 0;
  }

  /** Adds `count` rows. `textOf(from, to)` formats a stretch of them. */
  function add(table, count, textOf) {
    for (let from = 0; from < count;) {
      output ??= startFile(++part);
      const to = Math.min(count, from + MAX_FILE_ROWS - output.rows);
      const separator = reach(table) ? format.separator : "";
      write(separator + textOf(from, to));
      output.rows += to - from;
      from = to;
      if (output.rows === MAX_FILE_ROWS) close();
    }
  }

  return { add, close };
}
