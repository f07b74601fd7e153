import { expect, test } from "@jest/globals";
import fc from "fast-check";
import { importTranscriptText, TranscriptError } from "./importTranscript.js";
import { MAX_PASSAGE_CHARS, MAX_SPEAKER_CHARS } from "./limits.js";

const SEEDED = { seed: 4, numRuns: 300 };
const clock = (ms) => new Date(ms).toISOString().slice(11, 23);
const wordsOf = (texts) => texts.join(" ").split(/\s+/);

const word = fc.constantFrom("the", "Größe", "ends.", "why?", "42", "1", "<", "-->", "R&D", "10:15", "分散", "среднее", "😀", "<div>");
const line = fc.array(word, { minLength: 1, maxLength: 9 }).map((words) => words.join(" "));
const speech = fc
  .array(fc.record({ line, speaker: fc.constantFrom("Host", "Guest 2"), gap: fc.nat(12_000), length: fc.integer({ min: 500, max: 9000 }) }), {
    minLength: 3,
    maxLength: 60,
    size: "max",
  })
  .map((cues) => {
    let endMs = 0;
    return cues.map((cue) => ({ ...cue, startMs: endMs + cue.gap, endMs: (endMs += cue.gap + cue.length) }));
  });

const arrow = ({ startMs, endMs }) => `${clock(startMs)} --> ${clock(endMs)}`;
const teamsId = (index) => `00000000-0000-4000-8000-000000000000/${index}-0`;
const WRITERS = {
  whisper: (cues) => ["WEBVTT", ...cues.map((cue) => `${arrow(cue)}\n${cue.line}`)],
  zoom: (cues) => ["WEBVTT", ...cues.map((cue, index) => `${index + 1}\n${arrow(cue)}\n${cue.speaker}: ${cue.line}`)],
  teams: (cues) => ["WEBVTT", ...cues.map((cue, index) => `${teamsId(index)}\n${arrow(cue)}\n<v ${cue.speaker}>${cue.line}</v>`)],
  srt: (cues) => cues.map((cue, index) => `${index + 1}\n${arrow(cue).replaceAll(".", ",")}\n${cue.line}`),
  sbv: (cues) => cues.map((cue) => `${clock(cue.startMs)},${clock(cue.endMs)}\n${cue.line}`),
  youtube: (cues) => [
    "WEBVTT\nKind: captions",
    ...cues.flatMap((cue, index) => [
      `${arrow({ ...cue, endMs: cue.endMs - 10 })} align:start position:0%\n${cues[index - 1]?.line ?? " "}\n${cue.line}`,
      `${arrow({ ...cue, startMs: cue.endMs - 10 })} align:start position:0%\n${cue.line}\n `,
    ]),
  ],
};
const RESAVES = [
  (file) => `\ufeff${file.replaceAll("\n", "\r\n")}`,
  (file) => file.replaceAll("\n", "\r"),
  (file) => file.replaceAll("\n", "\r\r\n"),
  (file) => file.replaceAll("\n", " \t\n  "),
  (file) => `\n\n${file.replaceAll("\n", "\n\n")}`,
  (file) => file.replaceAll("\n\n", "\n"),
];

function expectWellFormed(passages) {
  const starts = passages.map(({ startMs }) => startMs);
  expect(starts).toEqual([...starts].sort((a, b) => a - b));
  const isWellFormed = ({ startMs, endMs, speaker, text }) =>
    endMs >= startMs && !Number.isNaN(endMs) && text && text.length <= MAX_PASSAGE_CHARS && (speaker ?? "").length <= MAX_SPEAKER_CHARS;
  expect(passages.filter((passage) => !isWellFormed(passage))).toEqual([]);
}

test.each(Object.keys(WRITERS))("%s keeps every word with its speaker, however the file is saved again", (format) => {
  const hasSpeakers = format === "zoom" || format === "teams";
  const spoken = (text, speaker) => wordsOf([text]).map((word) => `${speaker} ${word}`);
  const property = fc.property(speech, fc.constantFrom(...RESAVES), (cues, resave) => {
    const file = WRITERS[format](cues).join("\n\n");
    const { passages } = importTranscriptText(file);
    expect(passages.flatMap(({ text, speaker }) => spoken(text, speaker))).toEqual(
      cues.flatMap((cue) => spoken(cue.line, hasSpeakers ? cue.speaker : null)),
    );
    expect([passages[0].startMs, passages.at(-1).endMs > cues.at(-1).startMs]).toEqual([cues[0].startMs, true]);
    expectWellFormed(passages);
    expect(importTranscriptText(resave(file)).passages).toEqual(passages);
  });
  fc.assert(property, { ...SEEDED, numRuns: 100 });
});

test("a jumble of caption syntax gives well-formed passages or a named refusal", () => {
  const times = ["00:01.000 --> 00:02.000", "0:00:09.000,0:00:03.000", "[20:00.000 --> 20:01.000] "];
  const token = fc.constantFrom(
    ...times,
    "WEBVTT",
    "NOTE",
    "\n",
    "\n",
    "\n\n",
    "1",
    "2",
    "A: ",
    "<v A>",
    "</v>",
    "<i>",
    "&#0;",
    "&nbsp;",
    "-->",
    "a. ",
  );
  const property = fc.property(fc.array(token, { maxLength: 30, size: "max" }), (tokens) => {
    try {
      expectWellFormed(importTranscriptText(tokens.join("")).passages);
    } catch (error) {
      if (!(error instanceof TranscriptError)) throw error;
    }
  });
  fc.assert(property, { ...SEEDED, numRuns: 2000 });
});
