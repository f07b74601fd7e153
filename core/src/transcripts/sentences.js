const STOP = String.raw`[.!?…؟۔।։።]["'”“’»«)\]]{0,2}`;
const SPACELESS_STOP = String.raw`[。！？][」』”）]{0,2}`;
const ENDS_WITH_STOP = new RegExp(`(?:${STOP}|${SPACELESS_STOP})$`);
const ABBREVIATION = /(?:^|[ (.])(?:\p{L}|\d{1,2}|Dr|Prof|Mrs?|Ms|Nr|vs|bzw|ca|vgl|Abb|Fig)\.$/u;
const STOPS = new RegExp(`${STOP} |${SPACELESS_STOP} ?`, "g");
const CLINGS_TO_PREVIOUS = /[\p{M}\u200d\udc00-\udfff]|\ud83c[\udffb-\udfff]/uy;
const LONGEST_CLUSTER = 32;

export function endsSentence(text) {
  const tail = text.slice(-8);
  return ENDS_WITH_STOP.test(tail) && !ABBREVIATION.test(tail);
}

/** Cuts after each sentence. Like wrap, it keeps the spaces, so that the parts add up to the text. */
export function splitSentences(text) {
  const parts = [];
  let start = 0;
  STOPS.lastIndex = 0;
  while (STOPS.test(text)) {
    const end = STOPS.lastIndex;
    if (end === text.length || !endsSentence(text.slice(Math.max(start, end - 9), end).trimEnd())) continue;
    parts.push(text.slice(start, end));
    start = end;
  }
  parts.push(text.slice(start));
  return parts;
}

/** The last place up to `end` that is inside no surrogate pair and, within reason, parts no letter from its marks. */
function characterBoundary(text, end) {
  for (let at = end; at > end - LONGEST_CLUSTER; at--) {
    CLINGS_TO_PREVIOUS.lastIndex = at;
    if (!isInPair(text, at) && text[at - 1] !== "\u200d" && !CLINGS_TO_PREVIOUS.test(text)) return at;
  }
  return isInPair(text, end) ? end - 1 : end;
}

const isInPair = (text, at) => text.codePointAt(at - 1) > 0xffff;

/** Cuts a text into parts of at most `most` characters, between words if it has any. */
export function wrap(text, most) {
  const parts = [];
  let start = 0;
  while (text.length - start > most) {
    const space = text.slice(start, start + most).lastIndexOf(" ");
    const end = space > 0 ? start + space + 1 : characterBoundary(text, start + most);
    parts.push(text.slice(start, end));
    start = end;
  }
  parts.push(text.slice(start));
  return parts;
}
