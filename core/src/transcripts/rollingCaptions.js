const MOST_CARRIED_LINES = 3;
// Between two cues, YouTube shows the finished line alone for 10 ms.
const LONGEST_FLASH_MS = 20;

/** How many of a cue's first lines, at most `most`, are the last lines of the cue before. */
function carriedLines(before, cue, most) {
  for (let count = Math.min(most, before.lines.length, MOST_CARRIED_LINES); count > 0; count--) {
    if (before.lines.slice(-count).every((line, index) => line.text === cue.lines[index].text)) return count;
  }
  return 0;
}

const isFlash = (cue) => cue.endMs - cue.startMs <= LONGEST_FLASH_MS;
const repeatsOnly = (before, cue) => carriedLines(before, cue, cue.lines.length) === cue.lines.length;

function isRolling(cues) {
  let candidates = 0;
  let rolled = 0;
  let flashes = 0;
  for (let index = 1; index < cues.length; index++) {
    const before = cues[index - 1];
    const cue = cues[index];
    if (isFlash(cue) && repeatsOnly(before, cue)) flashes++;
    else if (cue.lines.length > 1) {
      candidates++;
      if (carriedLines(before, cue, cue.lines.length - 1) && !repeatsOnly(before, cue)) rolled++;
    }
  }
  return rolled + flashes > candidates / 2 && (flashes > 0 || rolled >= 2);
}

/** In rolling captions each cue shows the line before again. Other files keep their repeats, which were really spoken. */
export function withoutRolledLines(cues) {
  if (!isRolling(cues)) return cues;
  return cues
    .map((cue, index) => {
      const before = cues[index - 1];
      if (!before) return cue;
      const staysOnScreen = isFlash(cue) || (cue.lines.length === 1 && cue.startMs <= before.endMs && !isFlash(before));
      return { ...cue, lines: cue.lines.slice(carriedLines(before, cue, cue.lines.length - (staysOnScreen ? 0 : 1))) };
    })
    .filter((cue) => cue.lines.length);
}
