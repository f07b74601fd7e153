import { parse } from "@plussub/srt-vtt-parser";
import { isBrokenTimeLine, readTimeLine } from "./timeLines.js";
import { TranscriptError } from "./transcriptError.js";

const VTT_SIGNATURE = /^WEBVTT(?: |$)/;
const VTT_ASIDE = /^(?:NOTE(?: |$)|STYLE$|REGION$)/;
const VTT_HEADER_FIELD = /[:{}=]|^##$/;
const COUNTER = /^\d{1,9}$/;
const TEAMS_ID = /^[\da-f]{8}-[\da-f-]{27}(?:[/-]\d{1,9}){0,2}$/i;
const MOST_TITLE_LINES = 10;

const isMachineId = (line) => COUNTER.test(line) || TEAMS_ID.test(line);

/** Whether the rows (see importTranscript.js) are WebVTT, SRT or SBV, not prose that quotes a time. */
export function isCaptionFile(rows) {
  const [first, second] = rows;
  if (VTT_SIGNATURE.test(first.text)) return true;
  const opening = second && isMachineId(first.text) ? second : first;
  if (readTimeLine(opening.text) || isBrokenTimeLine(opening.text, false)) return true;
  return rows.slice(0, 2 * MOST_TITLE_LINES).filter((row) => readTimeLine(row.text)).length >= 2;
}

/** Leaves out WebVTT's signature, comments and styles. */
function withoutAsides(rows) {
  let inAside = false;
  let inHeader = true;
  return rows.filter((row, index) => {
    if (row.time) inAside = inHeader = false;
    else if (index === 0 || row.afterBlank) inAside = index === 0 || VTT_ASIDE.test(row.text);
    if (inHeader && isBrokenTimeLine(row.text, false)) return true;
    if (inAside) return isMachineId(row.text) && Boolean(rows[index + 1]?.time);
    return !(inHeader && VTT_HEADER_FIELD.test(row.text));
  });
}

/** Whether the row before a time line names that cue. Otherwise it ends the text of the cue before, which may well be "42". */
function isCueId(row, timeRow, { isVtt, hasIds, isFirstCue, followsTimeLine }) {
  const opensCue = row.afterBlank && !timeRow.afterBlank;
  if (isMachineId(row.text)) return isFirstCue || opensCue || (hasIds && (row.afterBlank || !timeRow.afterBlank));
  return isVtt && (isFirstCue ? !timeRow.afterBlank : opensCue && (hasIds || !followsTimeLine));
}

/** Groups rows under their time lines. Blank lines are only a hint, since editors add and drop them. */
function findBlocks(rows, isVtt) {
  const blocks = [];
  let lines = [];
  let lastId = null;
  const title = lines;
  rows.forEach((row, index) => {
    const before = rows[index - 1];
    const after = rows[index + 1];
    if (row.time) {
      lines = row.time.text ? [row.time.text] : [];
      blocks.push({ line: row.line, srt: row.time.srt, lines });
      return;
    }
    const opensBlock = !before || (!before.time && (row.afterBlank || (before.afterBlank && isMachineId(before.text))));
    if (isBrokenTimeLine(row.text, opensBlock)) throw new TranscriptError("brokenTimeLine", { line: row.line });
    const context = { isVtt, hasIds: lastId !== null, isFirstCue: !blocks.length, followsTimeLine: Boolean(before?.time) };
    if (after?.time && isCueId(row, after, context)) lastId = row.text;
    else if (opensBlock && after && !after.afterBlank && row.text === String(Number(lastId) + 1) && !rows[index + 2]?.time) {
      throw new TranscriptError("brokenTimeLine", { line: after.line });
    } else lines.push(row.text);
  });
  if (!blocks.length && title.length) throw new TranscriptError("brokenTimeLine", { line: rows[0].line });
  if (title.length) blocks.unshift({ ...blocks[0], lines: title });
  return blocks.filter((block) => block.lines.length);
}

/**
 * The cues of a caption file: { line, startMs, endMs, source }. The parser reads regular SRT only: it has no SBV, names no
 * line when it fails, and loses the cue after an empty one. So each dialect is checked and rewritten for it first.
 */
export function readCues(rows) {
  const isVtt = VTT_SIGNATURE.test(rows[0].text);
  for (const row of rows) row.time = readTimeLine(row.text);
  const blocks = findBlocks(isVtt ? withoutAsides(rows) : rows, isVtt);
  const { entries } = parse(blocks.map(({ srt, lines }) => `${srt}\n${lines.join("\n")}`).join("\n\n"));
  return entries.map(({ from, to, text }, index) => ({
    line: blocks[index].line,
    startMs: from,
    endMs: Math.max(from, to),
    source: text,
  }));
}
