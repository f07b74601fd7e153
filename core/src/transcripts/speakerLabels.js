import { MAX_SPEAKER_CHARS } from "./limits.js";
import { endsSentence } from "./sentences.js";

// "Name: ", also after a captioner's ">>" and as WhisperX's "[SPEAKER_00]: ". Zoom's names may hold "(she/her)" or "(TA: Lab 2)".
const LABEL = /^(?:>> ?|- )?(?:\[([^\]]{1,100})\]|((?:[^:：(]|\([^()]{0,40}\)){1,100}))(?:: |:$|： ?)/;
const NAME = /^(?:[\p{Lu}\p{Lo}\d(][^ ]*(?: |$)|(?:von|van|de[nr]?|da|di|la|al|bin|zu) ){1,5}$/u;
// German capitalises its nouns, so these look like names.
const HEADING = new RegExp(
  "^(?:Beispiel|Definition|Satz|Beweis|Lemma|Korollar|Merke|Hinweis|Achtung|Wichtig|Frage|Antwort|Aufgabe|Lösung|Übung|Schritt|Thema|Datum|" +
    "Fazit|Ergebnis|Regel|Formel|Folie|Kapitel|Teil|Fall|Also|Erstens|Zweitens|Drittens|Zum Beispiel|Example|Theorem|Proof|Note|Hint|Remember|" +
    "Warning|Important|Question|Answer|Exercise|Problem|Solution|Step|Topic|Date|Summary|Result|Rule|Slide|Chapter|Part|Case|So|First|Second|" +
    String.raw`Third|For example|Input|Output)(?: [\d.]{1,6})?$`,
  "i",
);
const OPENING_CUES = 3;
const SHORT_EXCHANGE_CUES = 5;

function readLabel(text) {
  const match = (text.includes(":") || text.includes("：")) && LABEL.exec(text);
  const name = match && (match[1] ?? match[2]).trim();
  if (!name || name.length > MAX_SPEAKER_CHARS || HEADING.test(name) || /^[\d .,]*$/.test(name)) return null;
  return { name, rest: text.slice(match[0].length) };
}

const isCapitals = (name) => name.length > 3 && name === name.toUpperCase() && name !== name.toLowerCase();

/** The labels that name people, and whether they stand on every cue (Zoom) or only where the speaker changes. */
function findSpeakers(cues) {
  const labels = cues.map((cue) => readLabel(cue.lines[0].text)?.name);
  const counts = new Map();
  for (const name of labels) if (name) counts.set(name, (counts.get(name) ?? 0) + 1);
  const names = [...counts.keys()];
  const recurs = (name) => counts.get(name) > 1;
  const isTimed = cues[0].startMs !== null;
  const share = labels.filter(Boolean).length / cues.length;

  const isShortExchange = share === 1 && isTimed && cues.length > 1 && cues.length <= SHORT_EXCHANGE_CUES && names.every((name) => NAME.test(name));
  if (isShortExchange || (share >= 0.5 && names.some(recurs))) {
    const isPerson = (name) => recurs(name) || NAME.test(name) || name.split(" ").length <= (share > 0.9 ? 4 : 1);
    return { speakers: new Set(names.filter(isPerson)), onEveryCue: isTimed && labels.some((name, index) => name && name === labels[index - 1]) };
  }
  const people = names.filter((name) => NAME.test(name) && (recurs(name) || isCapitals(name) || name.includes(" ")));
  const regulars = people.filter(recurs);
  const opensWithName = labels.slice(0, OPENING_CUES).some((name) => regulars.includes(name));
  const takeTurns = opensWithName ? people.length > 1 : regulars.filter(isCapitals).length > 1;
  return { speakers: new Set(takeTurns ? people : []), onEveryCue: false };
}

/** Moves "Name: " from the text to the speaker, if the file as a whole is labelled that way. In doubt the words stay text. */
export function withLabelledSpeakers(cues) {
  if (!cues.length || cues.some((cue) => cue.lines[0].speaker)) return cues;
  const { speakers, onEveryCue } = findSpeakers(cues);
  if (!speakers.size) return cues;

  let speaker = null;
  let lastText = "";
  const readLine = ({ text }, index) => {
    const label = readLabel(text);
    const isLabelled = speakers.has(label?.name);
    if (isLabelled) speaker = label.name;
    else if (onEveryCue && index === 0 && endsSentence(lastText)) speaker = null;
    lastText = isLabelled ? label.rest : text;
    return { speaker, text: lastText };
  };
  return cues.map((cue) => ({ ...cue, lines: cue.lines.map(readLine).filter((line) => line.text) }));
}
