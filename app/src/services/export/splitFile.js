const MAX_FILE_ROWS = 1_000_000;

/** Writes the rows of `tables`, in that order, to as many files as they need. Each file is valid alone. `startFile(part)` counts from 1. */
export function createSplitFile({ format, tables, startFile }) {
  let part = 0;
  let output = null;
  let openedTables = 0;

  /** Opens every table up to `table`, and returns whether it was open already. */
  function reach(table) {
    const wasOpen = tables[openedTables - 1] === table;
    while (openedTables <= tables.indexOf(table)) output.file.write(format.opening(tables[openedTables++]));
    return wasOpen;
  }

  function close() {
    if (!output) return;
    reach(tables[tables.length - 1]);
    if (format.ending) output.file.write(format.ending);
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
      output.file.write(separator + textOf(from, to));
      output.rows += to - from;
      from = to;
      if (output.rows === MAX_FILE_ROWS) close();
    }
  }

  return { add, close };
}
