import { parse } from "csv-parse/sync";

const COLUMNS = ["t_ms", "eda_us"];
const MAX_SPAN_MS = 366 * 86_400_000;
const DECIMAL = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;

/** Reads the text of a recording into `[{ ms, edaMicroS }]`, or throws an error that names the line and the cause. */
export function parseRecording(text) {
  const options = { bom: true, trim: true, info: true, relax_column_count: true, skip_records_with_empty_values: true };
  const [header, ...rows] = parse(text, { ...options, record_delimiter: ["\r\n", "\n", "\r"] });
  const names = header?.record.map((name) => name.trim().toLowerCase()) ?? [];
  if (!COLUMNS.every((name) => names.includes(name) && names.indexOf(name) === names.lastIndexOf(name))) {
    throw new Error(
      `Line ${header?.info.lines ?? 1}: expected the header ${COLUMNS}, found ${JSON.stringify(header?.record.join(",").slice(0, 60) ?? "")}.`,
    );
  }

  return rows.map(({ record, info }) => {
    const refuse = (cause) => new Error(`Line ${info.lines}: ${cause}.`);
    if (record.slice(names.length).some(Boolean)) throw refuse(`${record.length} values under ${names.length} headings; decimals need a point`);
    const [ms, edaMicroS] = COLUMNS.map((name) => {
      const value = record[names.indexOf(name)]?.trim() ?? "";
      if (!DECIMAL.test(value)) throw refuse(`${name} must be a number with a decimal point, found ${JSON.stringify(value.slice(0, 60))}`);
      return Number(value);
    });
    if (!Number.isInteger(ms) || Math.abs(ms) > MAX_SPAN_MS) throw refuse(`t_ms must be whole milliseconds within a year of the start, found ${ms}`);
    return { ms, edaMicroS };
  });
}
