const MOST_CARRIED_LINES = 3;
// Between two cues, YouTube shows the finished lines alone for 10 ms, or 67 ms in a live stream.
const LONGEST_FLASH_MS = 100;
const WORD_TIME = /\d><c[.>]/;

const sameLines = (lines, others) => lines.every(({ speaker, text }, index) => text === others[index].text && speaker === others[index].speaker);

/** How many of a cue's first lines, at most `most`, are the last lines of the cue before. */
function carriedLines(before, cue, most) {
  for (let count = Math.min(most, before.lines.length, MOST_CARRIED_LINES); count > 0; count--) {
    if (sameLines(before.lines.slice(-count), cue.lines)) return count;
  }
  return 0;
}

const isFlash = (cue) => cue.endMs - cue.startMs <= LONGEST_FLASH_MS;
const repeatsOnly = (before, cue) => carriedLines(before, cue, cue.lines.length) === cue.lines.length;

function isRolling(cues) {
  let rolled = 0;
  let flashes = 0;
  for (let index = 1; index < cues.length; index++) {
    const before = cues[index - 1];
    const cue = cues[index];
    if (isFlash(cue) && repeatsOnly(before, cue)) flashes++;
    else if (carriedLines(before, cue, cue.lines.length - 1) && !repeatsOnly(before, cue)) rolled++;
  }
  // Word times mark a file as YouTube's.
  if (cues.some((cue) => WORD_TIME.test(cue.source))) return rolled + flashes > 0;
  return rolled + flashes >= cues.length / 2 && (flashes > 0 || rolled >= 2);
}

/** Whisper can write a caption once per word, each time with the next word highlighted. */
export function withoutHighlightSteps(cues) {
  const isStep = cues.map((cue, index) => {
    const before = cues[index - 1];
    return Boolean(before) && before.source !== cue.source && before.lines.length === cue.lines.length && sameLines(before.lines, cue.lines);
  });
  if (isStep.filter(Boolean).length <= Math.max(1, cues.length / 2)) return cues;
  const captions = [];
  cues.forEach((cue, index) => {
    if (isStep[index]) captions[captions.length - 1].endMs = cue.endMs;
    else captions.push({ ...cue });
  });
  return captions;
}

/** How many of a cue's first lines repeat the cue before, if the last of them has grown since; otherwise 0. */
function grownLines(before, cue) {
  const unfinished = before.lines[before.lines.length - 1].text;
  for (let count = Math.min(cue.lines.length, before.lines.length, MOST_CARRIED_LINES + 1); count > 0; count--) {
    if (cue.lines[count - 1].text.startsWith(unfinished) && sameLines(before.lines.slice(-count, -1), cue.lines)) return count;
  }
  return 0;
}

/** In rolling captions each cue shows the lines before again. Other files keep their repeats, which were really spoken. */
export function withoutRolledLines(cues) {
  if (!isRolling(cues)) return cues;
  const fresh = [];
  cues.forEach((cue, index) => {
    const before = cues[index - 1];
    const carried = before ? carriedLines(before, cue, cue.lines.length - (isFlash(cue) ? 0 : 1)) : 0;
    // Live captions also show a line while it is being typed. Where the stream's segments meet, rounding parts two cues by 1 ms.
    const grown = !carried && cue.startMs - before?.endMs <= LONGEST_FLASH_MS ? grownLines(before, cue) : 0;
    if (grown) {
      const last = fresh[fresh.length - 1];
      last.lines[last.lines.length - 1] = cue.lines[grown - 1];
      if (grown === cue.lines.length) last.endMs = Math.max(last.endMs, cue.endMs);
    }
    const lines = cue.lines.slice(carried || grown);
    if (lines.length) fresh.push({ ...cue, lines });
  });
  return fresh;
}
