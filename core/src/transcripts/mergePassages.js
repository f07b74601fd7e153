import { endsSentence, splitSentences, wrap } from "./sentences.js";

// A passage ends at the first good place once it is "enough", and anywhere before it would pass "most".
const ENOUGH = { atPause: { ms: 20_000, chars: 200 }, atSentenceEnd: { ms: 30_000, chars: 600 } };
const MOST = { ms: 60_000, chars: 1_200 };
const PAUSE_MS = 2_000;
const SILENCE_MS = 10_000;
const WRAP_CHARS = 600;
// Within a cue, times are estimates. In a short one they are off by a few seconds at most.
const SHORT_CUE_MS = 15_000;

/** A cue's lines, joined as long as the speaker stays. */
function turnsOf(cue) {
  const turns = [];
  for (const { speaker, text } of cue.lines) {
    if (turns[turns.length - 1]?.speaker === speaker) turns[turns.length - 1].texts.push(text);
    else turns.push({ speaker, texts: [text] });
  }
  return turns.map(({ speaker, texts }) => ({ speaker, text: `${texts.join(" ")} ` }));
}

/** The parts of a cue between which a passage may end, with the cue's time shared out by length. */
function piecesOf(cue) {
  const turns = turnsOf(cue);
  const length = turns.reduce((sum, turn) => sum + turn.text.length, 0);
  const duration = cue.endMs - cue.startMs;
  const staysWhole = duration > SHORT_CUE_MS && duration <= MOST.ms && length <= MOST.chars;
  const timeAt = (offset) => (cue.startMs === null ? null : cue.startMs + Math.round((duration * offset) / length));
  const pieces = [];
  let offset = 0;
  for (const turn of turns) {
    for (const sentence of staysWhole ? [turn.text] : splitSentences(turn.text)) {
      for (const text of sentence.length > MOST.chars ? wrap(sentence, WRAP_CHARS) : [sentence]) {
        const opensParagraph = Boolean(cue.opensParagraph) && offset === 0;
        pieces.push({ startMs: timeAt(offset), endMs: timeAt((offset += text.length)), speaker: turn.speaker, text, opensParagraph });
      }
    }
  }
  return pieces;
}

function endsBefore(piece, passage, lastText) {
  const pause = piece.startMs - passage.endMs;
  const has = ({ ms, chars }) => passage.endMs - passage.startMs >= ms || passage.text.length >= chars;
  if (piece.speaker !== passage.speaker || pause >= SILENCE_MS || passage.text.length + piece.text.length > MOST.chars) return true;
  if (piece.endMs - passage.startMs > MOST.ms && has(ENOUGH.atPause)) return true;
  if (piece.opensParagraph) return has(ENOUGH.atPause);
  if (pause >= PAUSE_MS && passage.endMs - passage.startMs >= ENOUGH.atPause.ms) return has(ENOUGH.atSentenceEnd) || endsSentence(lastText.trimEnd());
  return has(ENOUGH.atSentenceEnd) && endsSentence(lastText.trimEnd());
}

/** Merges cues into paragraphs of one speaker each. */
export function mergePassages(cues) {
  const passages = [];
  let passage = null;
  let lastText = "";
  for (const cue of cues) {
    for (const piece of piecesOf(cue)) {
      if (!passage || endsBefore(piece, passage, lastText)) {
        // Where cues overlap, a piece may begin before the last one of the cue before.
        const notEarlier = (ms) => (passage?.startMs > ms ? passage.startMs : ms);
        passage = { startMs: notEarlier(piece.startMs), endMs: notEarlier(piece.endMs), speaker: piece.speaker, text: piece.text };
        passages.push(passage);
      } else {
        passage.text = piece.opensParagraph ? `${passage.text.trimEnd()}\n${piece.text}` : passage.text + piece.text;
        if (piece.endMs > passage.endMs) passage.endMs = piece.endMs;
      }
      lastText = piece.text;
    }
  }
  for (const finished of passages) finished.text = finished.text.trim();
  return passages.filter(({ text }) => text);
}
