// Edits never change a passage's id, which is what comments hold on to.

const wordsAndTime = ({ startMs, text }) => `${startMs} ${text}`;

/** Gives imported passages ids that start with `batch`. One that `earlier` has word for word keeps its id, and with it its comments. */
export function withIds(imported, batch, earlier = []) {
  const known = new Map(earlier.map((passage) => [wordsAndTime(passage), passage.id]));
  return imported.map((passage, index) => {
    const key = wordsAndTime(passage);
    const id = known.get(key) ?? `${batch}-${index}`;
    known.delete(key);
    return { id, ...passage };
  });
}

export const withCorrection = (passages, id, change) => passages.map((passage) => (passage.id === id ? { ...passage, ...change } : passage));

export const withoutPassage = (passages, id) => passages.filter((passage) => passage.id !== id);

/** `{ name, count }` in the order in which they first speak. */
export function speakersOf(passages) {
  const counts = new Map();
  for (const { speaker } of passages) if (speaker) counts.set(speaker, (counts.get(speaker) ?? 0) + 1);
  return [...counts].map(([name, count]) => ({ name, count }));
}
