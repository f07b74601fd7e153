import { decode } from "html-entities";
import { MAX_SPEAKER_CHARS } from "./limits.js";

// Only what caption formats define is styling: "<script>", "List<T>" and "a <b and c> d" are what someone said.
const STYLING = new RegExp(
  [
    String.raw`<\/?(?:[biuc]|ruby|rt)(?:\.[\w.#-]{1,100})?>`,
    String.raw`<(?:lang [\w-]{2,35}|(?:font|FONT) \w{1,10} ?=[^<>]{1,200})>`,
    String.raw`<\/(?:lang|font|FONT)>`,
    String.raw`<\d{1,3}:[\d:]{2,5}\.\d{3}>`,
    String.raw`\{\\(?:an?\d{1,2}|[biu][01]|pos\([\d., ]{3,20}\))\}`,
  ].join("|"),
  "g",
);
const VOICE = new RegExp(String.raw`<v(?:\.[\w.-]{1,100})?(?: ([^<>]{0,${MAX_SPEAKER_CHARS}}))?>|<\/v>`);
const SPACES = /[\s\p{Cc}]{2,}|[^\S ]|\p{Cc}/gu;

/** Single spaces for all white space and control characters. */
export const tidySpaces = (text) => text.replace(SPACES, " ").trim();

const plainText = (text) => tidySpaces(decode(text, { level: "html5", scope: "strict" }));

/** A cue's lines without their markup, as { speaker, text }. A voice tag holds until it is closed or the cue ends. */
export function readMarkup(source) {
  const spoken = [];
  let speaker = null;
  for (const line of source.split("\n")) {
    const parts = line.replace(STYLING, "").split(VOICE);
    parts.forEach((part, index) => {
      const text = part ? plainText(part) : "";
      if (index % 2) speaker = text || null;
      else if (text) spoken.push({ speaker, text });
    });
  }
  return spoken;
}
