import { describe, expect, test } from "@jest/globals";
import { importTranscriptFile, importTranscriptText, opensWithCaptions, TranscriptError } from "./importTranscript.js";
import { MAX_FILE_BYTES, MAX_PASSAGES, MAX_TRANSCRIPT_CHARS } from "./limits.js";

const clock = (seconds) => new Date(seconds * 1000).toISOString().slice(11, 23);
const cue = (from, to, text) => `${clock(from)} --> ${clock(to)}\n${text}`;
const vtt = (...cues) => ["WEBVTT", ...cues].join("\n\n");
const captions = (...texts) => vtt(...texts.map((text, index) => cue(3 * index, 3 * index + 3, text)));
const read = (text) => importTranscriptText(text).passages;
const textOf = (text) =>
  read(text)
    .map((passage) => passage.text)
    .join(" ");
const turnsOf = (text) => read(text).map(({ speaker, text }) => [speaker, text]);

function refusalOf(input) {
  try {
    return typeof input === "string" ? importTranscriptText(input) : importTranscriptFile(input);
  } catch (error) {
    expect(error).toBeInstanceOf(TranscriptError);
    return { code: error.code, line: error.line };
  }
}

describe("formats", () => {
  test.each([
    [
      "WebVTT with asides",
      "WEBVTT Week 2\nKind: captions\n\nSTYLE\n::cue { color: red }\n\nNOTE\ndraft\n\nnotes-1\n01:02.500 --> 01:04.000 line:0\nGo on.",
    ],
    ["Teams' unpadded times", "WEBVTT\n\n0:1:2.500 --> 0:1:4.0\nGo on."],
    ["SRT with coordinates", "1\n00:01:02,500 --> 00:01:04,000 X1:10 X2:90 Y1:5 Y2:9\n{\\an8}Go\non."],
    ["SBV", "0:01:02.500,0:01:04.000\nGo on."],
    ["Whisper's console", "[01:02.500 --> 01:04.000]  \x1b[32mGo\x1b[0m on."],
  ])("reads %s", (_name, file) => {
    expect(read(file)).toEqual([{ startMs: 62_500, endMs: 64_000, speaker: null, text: "Go on." }]);
  });

  test("plain text keeps its paragraphs, arrows and markup", () => {
    expect(read("Week 2\n\n10:15 --> break,\nthen <b>R</b> &amp; more")).toEqual([
      { startMs: null, endMs: null, speaker: null, text: "Week 2\n10:15 --> break, then <b>R</b> &amp; more" },
    ]);
  });

  test("keeps spoken numbers, a title, and the cue after an empty one", () => {
    expect(textOf(`Week 2\n\n1\n${cue(0, 1, "")}\n\n2\n${cue(1, 2, "3")}\n\n3\n${cue(2, 3, "NOTE this\n\nand that")}`)).toBe(
      "Week 2 3 NOTE this and that",
    );
  });

  test("removes caption styling only", () => {
    expect(textOf(captions("<c.red><i>So</i></c> &lt;i&gt; R&D &copy=1 &#228;", "<script>List<T></script> a <b and c> d"))).toBe(
      "So <i> R&D &copy=1 ä <script>List<T></script> a <b and c> d",
    );
  });
});

describe("repeats", () => {
  test("rolling captions give each line once, and a line said twice, twice", () => {
    const file = vtt(
      cue(0, 2, " \nwe add"),
      cue(2, 2.01, "we add\n "),
      cue(2.01, 4, "we add\none"),
      cue(4, 4.01, "one\n "),
      cue(4.01, 6, "one\none"),
    );
    expect(textOf(file)).toBe("we add one one");
  });

  test("roll-up captions of three lines", () => {
    expect(textOf(captions("a", "a\nb", "a\nb\nc", "b\nc\nd"))).toBe("a b c d");
  });

  test("live captions give a line that is still being typed once", () => {
    const file = vtt(
      cue(0, 1, "we a<00:00:00.500><c>d</c>"),
      cue(1, 2, "we add"),
      cue(2, 2.067, "we add"),
      cue(2.067, 3, "we add\nup"),
      cue(3, 5, "we add\nup all"),
    );
    expect(read(file)).toEqual([{ startMs: 0, endMs: 5000, speaker: null, text: "we add up all" }]);
  });

  test("live captions give it once across the millisecond between two segments", () => {
    const file = vtt(cue(0, 1, "we <00:00:00.500><c>add</c>"), cue(1, 2, "we add\nup\nall"), cue(2.001, 3, "we add\nup\nall five"));
    expect(textOf(file)).toBe("we add up all five");
  });

  test("word-by-word highlighting gives each caption once", () => {
    expect(textOf(captions("<u>We</u> add up", "We <u>add</u> up", "We add <u>up</u>", "<u>all</u> five", "all <u>five</u>"))).toBe(
      "We add up all five",
    );
  });

  test("other files keep their repeats", () => {
    expect(textOf(captions("No.", "No.", "<i>No.</i>", "No.\nNever.", "Never.\nNever."))).toBe("No. No. No. No. Never. Never. Never.");
  });
});

describe("speakers", () => {
  test.each([
    [
      "voice tags",
      ["<v.loud A &amp; B>One\ntwo</v> <v C>three", "four"],
      [
        ["A & B", "One two"],
        ["C", "three"],
        [null, "four"],
      ],
    ],
    ["one person in Zoom", ["demo (TA: Lab 2): One.", "demo (TA: Lab 2): Hint: two."], [["demo (TA: Lab 2)", "One. Hint: two."]]],
    [
      "a cue that Zoom left unnamed",
      ["Host: One.", "Host: Two.", "Three."],
      [
        ["Host", "One. Two."],
        [null, "Three."],
      ],
    ],
    [
      "names at each change only",
      ["HOST: a", "b", "c", "GUEST: d", "HOST: e", "f", "g"],
      [
        ["HOST", "a b c"],
        ["GUEST", "d"],
        ["HOST", "e f g"],
      ],
    ],
    [
      "WhisperX",
      ["[SPEAKER_00]: a", "[SPEAKER_01]: b"],
      [
        ["SPEAKER_00", "a"],
        ["SPEAKER_01", "b"],
      ],
    ],
    [
      "Chinese names",
      ["老师：你好", "学生：好"],
      [
        ["老师", "你好"],
        ["学生", "好"],
      ],
    ],
  ])("finds %s", (_name, texts, turns) => {
    expect(turnsOf(captions(...texts))).toEqual(turns);
  });

  test.each([[["Beispiel: eins.", "Beispiel: zwei."]], [["Varianz: ein Maß", "für Streuung."]], [["At 10:15 we start.", "At 10:30 we stop."]]])(
    "finds none in %j",
    (texts) => expect(turnsOf(captions(...texts))).toEqual([[null, texts.join(" ")]]),
  );
});

describe("passages", () => {
  test("last 20 to 60 seconds and end with a sentence", () => {
    const passages = read(captions(...Array(200).fill("is small. Dr. Demo says that the spread"), "is small."));
    for (const { startMs, endMs, text } of passages.slice(0, -1)) {
      expect(endMs - startMs).toBeGreaterThanOrEqual(20_000);
      expect(endMs - startMs).toBeLessThanOrEqual(60_000);
      expect(text).toMatch(/small\.$/);
    }
    expect(passages.length).toBeGreaterThan(10);
  });

  test("never span a silence", () => {
    expect(read(vtt(cue(0, 2, "Break."), cue(600, 602, "Welcome back."))).map(({ startMs }) => startMs)).toEqual([0, 600_000]);
  });

  test.each(["分散は大切です。", "𠮷", "👩‍🔬", "e\u0301"])("cut an endless run of %s between whole characters", (unit) => {
    const passages = read(`x${unit.repeat(3000)}`);
    expect(passages.map(({ text }) => text.replaceAll(unit, "")).join("")).toBe("x");
    expect(passages.length).toBeGreaterThan(3);
  });

  test("misplaced cues are sorted in, but crosstalk keeps its order", () => {
    expect(textOf(vtt(cue(2, 4, "b"), cue(0, 2, "a")))).toBe("a b");
    expect(read(vtt(cue(2, 6, "<v A>a"), cue(1, 4, "<v B>b")))).toMatchObject([
      { startMs: 2000, text: "a" },
      { startMs: 2000, text: "b" },
    ]);
  });
});

describe("refusals", () => {
  const bytes = (text, encoding) => new Uint8Array(Buffer.from(text, encoding));
  test.each(
    [
      ["empty", new Uint8Array(0)],
      ["empty", "\ufeff \r\n"],
      ["empty", captions(" ", "<i></i>")],
      ["tooLarge", new Uint8Array(MAX_FILE_BYTES + 1)],
      ["tooLong", "<".repeat(MAX_TRANSCRIPT_CHARS + 1)],
      ["tooManyPassages", "A: a\nB: b\n".repeat(MAX_PASSAGES / 2 + 1)],
      ["pdf", bytes("%PDF-1.7\n")],
      ["word", bytes("PK\x03\x04")],
      ["word", bytes("{\\rtf1 Text}")],
      ["encoding", bytes("Größe", "latin1")],
      ["encoding", bytes("\ufeffText", "utf16le")],
      ["encoding", bytes("Text", "utf16le")],
    ].map(([code, input]) => ({ code, input })),
  )("$code", ({ code, input }) => {
    expect(refusalOf(input)).toEqual({ code });
  });

  test.each([
    "00:00:03,000 -> 00:00:04,000",
    "00:00:03,000 --> 00:00:0x,000",
    "00:00:03,000 -->",
    "00:00:03,000",
    "00:00:75,000 --> 00:01:20,000",
    "00:00:03,000 00:00:04,000",
    "00.00.03,000 --> 00.00.04,000",
    "soon",
  ])("names the line of %j", (line) => {
    expect(refusalOf(`1\r\n${cue(0, 1, "a")}\r\n\r\n2\r\n${line}\r\nb`)).toEqual({ code: "brokenTimeLine", line: 6 });
    expect(refusalOf(`WEBVTT\n\n1\n${line}\na\n\n2\n${cue(5, 6, "b")}`)).toEqual({ code: "brokenTimeLine", line: 4 });
  });

  test("two recordings in one file", () => {
    expect(refusalOf(vtt(cue(0, 2, "a"), cue(900, 902, "b"), cue(1, 3, "c"), cue(3, 5, "d")))).toEqual({ code: "timeRunsBack", line: 9 });
  });
});

test.each([
  ["WEBVTT\n\n00:01.000 --> 00:02.000\nHello", true],
  ["1\n00:00:01,000 --> 00:00:02,000\nHello", true],
  ["We meet from 10:15 to 11:45.\nBring a pen.", false],
  ["", false],
])("opensWithCaptions(%j) is %s", (text, expected) => expect(opensWithCaptions(text)).toBe(expected));
