import { parse } from "csv-parse/sync";

const COLUMNS = ["t_ms", "eda_us"];
const MAX_SPAN_MS = 366 * 86_400_000;
// Not 1.000, which is a thousand in German.
const WHOLE = /^[+-]?\d+(\.00?)?$/;
const DECIMAL = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;

const quote = (text) => JSON.stringify(text.slice(0, 60));

/** Reads the text of a recording into `[{ ms, edaMicroS }]`, or throws an error that names the line and the cause. */
export function parseRecording(text) {
  const options = { bom: true, trim: true, info: true, relax_column_count: true, skip_records_with_empty_values: true };
  // The header holds no numbers, so its separator is never in doubt.
  const delimiter = /(?:t_ms|eda_us)"? *([;\t]) *["\w]/i.exec(text)?.[1] ?? ",";
  const [header, ...rows] = parse(text, { ...options, delimiter, record_delimiter: ["\r\n", "\n", "\r"] });
  const names = header?.record.map((name) => name.trim().toLowerCase()) ?? [];
  if (!COLUMNS.every((name) => names.includes(name) && names.indexOf(name) === names.lastIndexOf(name))) {
    throw new Error(`Line ${header?.info.lines ?? 1}: expected the header ${COLUMNS}, found ${quote(header?.record.join(delimiter) ?? "")}.`);
  }

  return rows.map(({ record, info }) => {
    const refuse = (cause) => new Error(`Line ${info.lines}: ${cause}.`);
    if (record.slice(names.length).some(Boolean)) throw refuse(`${record.length} values under ${names.length} headings; decimals need a point`);
    const [ms, edaMicroS] = COLUMNS.map((name) => record[names.indexOf(name)]?.trim() ?? "");
    if (!WHOLE.test(ms) || Math.abs(ms) > MAX_SPAN_MS) throw refuse(`t_ms must be whole milliseconds within a year, found ${quote(ms)}`);
    if (!DECIMAL.test(edaMicroS)) throw refuse(`eda_us must be a number with a decimal point, found ${quote(edaMicroS)}`);
    return { ms: Number(ms), edaMicroS: Number(edaMicroS) };
  });
}
