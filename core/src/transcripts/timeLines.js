const TIME = String.raw`(?:(\d{1,3}):(?=[0-5]?\d:))?(\d{1,3}):([0-5]?\d|60)(?:[.,](\d{1,9}))?`;
// WebVTT puts settings such as "align:start" after the times, and SRT puts coordinates there.
const ARROW = new RegExp(String.raw`^${TIME} ?--> ?${TIME}(?: [A-Za-z]\w{0,15}:\S.*)?$`);
const SBV = new RegExp(String.raw`^(?=[\d:]{5,9}\.)${TIME} ?, ?${TIME}$`);
const WHISPER_CONSOLE = new RegExp(String.raw`^\[${TIME} --> ${TIME}\] ?(.*)$`);

const EXACT_TIME = /\d:\w\w?[.,]\d{3}/;
const TIME_BESIDE_ARROW = /^\S{0,4}\d:\S{1,12} ?-->|^\S{0,16} ?--> ?\d{1,3}:\d/;
const LONG_NUMBER_BESIDE_ARROW = /^\d[\w:.,;]{6,15} ?-->|^\S{0,16} ?--> ?\d[\d:.,;]{6}/;
const TWO_TIMES = /^\w{1,3}:[\w:.,]{4,12}(?: ?[-–—=>→]{1,4} ?| |,)\w{1,3}:[\w:.,]{1,12}(?: [a-z]{1,15}:\S.*)?$/;
const CUT_OFF = /^\d{1,3}:\d\d:\d\d[.,]\d{3}[ ,>\d:-]{0,16}$/;

const srtTime = (hours = "0", minutes, seconds, fraction = "") => `${hours}:${minutes}:${seconds},${fraction.padEnd(3, "0").slice(0, 3)}`;

/** A time line of any dialect as SRT writes it, with the text that shares its line; or null. */
export function readTimeLine(line) {
  const match = ARROW.exec(line) ?? SBV.exec(line) ?? WHISPER_CONSOLE.exec(line);
  return match && { srt: `${srtTime(...match.slice(1, 5))} --> ${srtTime(...match.slice(5, 9))}`, text: match[9] };
}

/** Whether a line that readTimeLine refused was meant as one. Within a caption, "10:15 --> break" is speech. */
export function isBrokenTimeLine(line, opensBlock) {
  if (EXACT_TIME.test(line)) return TIME_BESIDE_ARROW.test(line) || TWO_TIMES.test(line) || CUT_OFF.test(line);
  return opensBlock && (TWO_TIMES.test(line) || LONG_NUMBER_BESIDE_ARROW.test(line));
}
