import { speakersOf } from "./passageEdits";

const EXCERPT_REACH = 30;
// Cased letters only: scripts without case often write no spaces around a name.
const IN_A_WORD = "[\\p{Lu}\\p{Ll}\\p{M}\\d]";

const escaped = (text) => text.replace(/[\\^$.*+?()[\]{}|/]/g, "\\$&");
const longestFirst = (forms) => [...new Set(forms)].sort((a, b) => b.length - a.length);
const wholeWord = (forms) => `(?<!${IN_A_WORD})(?:${longestFirst(forms).map(escaped).join("|")})(?!${IN_A_WORD})`;
const isLowerCase = (text) => text === text.toLowerCase() && text !== text.toUpperCase();

/** First and last names, without titles ("Dr."), initials, numbers and asides ("(she/her)"). */
const partsOf = (name) =>
  name
    .replace(/\([^()]*\)/g, " ")
    .split(/[\s,]+/)
    .filter((part) => part.length > 1 && !/\.$|^\d+$/.test(part));

const excerptAt = (text, start, end) =>
  `…${text.slice(Math.max(0, start - EXCERPT_REACH), end + EXCERPT_REACH).replace(/^[\udc00-\udfff]|[\ud800-\udbff]$/g, "")}…`;

/**
 * The spellings in which `name` is spoken: whole, in part or as a genitive. Each is `{ form, count, excerpt, likely }`.
 * A part is not `likely` in lower case ("will", "von"), or when another speaker shares it.
 */
export function spokenForms(passages, name) {
  const withGenitive = (forms) => forms.flatMap((form) => [form, `${form}s`]);
  const pattern = new RegExp(wholeWord(withGenitive([name, ...partsOf(name)])), "giu");
  const others = speakersOf(passages).filter((speaker) => speaker.name !== name);
  const shared = new Set(withGenitive(others.flatMap((speaker) => partsOf(speaker.name.toLowerCase()))));
  const isLikely = (form) => form.toLowerCase() === name.toLowerCase() || !(isLowerCase(form) || shared.has(form.toLowerCase()));

  const found = new Map();
  for (const { text } of passages) {
    for (const { 0: form, index } of text.matchAll(pattern)) {
      if (!found.has(form)) found.set(form, { form, count: 0, excerpt: excerptAt(text, index, index + form.length), likely: isLikely(form) });
      found.get(form).count += 1;
    }
  }
  return [...found.values()].sort((a, b) => b.likely - a.likely || b.count - a.count);
}

/** Renames the speaker, and replaces `forms` in the text. Forms side by side, such as a first and a last name, become one. */
export function withNameReplaced(passages, { name, replacement, forms }) {
  const pattern = forms.length > 0 && new RegExp(`${wholeWord(forms)}(?: ${wholeWord(forms)}){0,3}`, "gu");
  return passages.map((passage) => {
    const speaker = passage.speaker === name ? replacement : passage.speaker;
    const text = pattern ? passage.text.replace(pattern, () => replacement) : passage.text;
    return speaker === passage.speaker && text === passage.text ? passage : { ...passage, speaker, text };
  });
}
