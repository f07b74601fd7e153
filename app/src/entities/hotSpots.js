import { isOpenQuestion } from "@els/core/feedback/questions";
import { spanOf } from "./lectureLine";

/** How many comments, replies included, stand at each passage id. */
export function commentCounts(comments) {
  const counts = new Map();
  for (const { passage, deleted, replyCount } of comments) counts.set(passage.id, (counts.get(passage.id) ?? 0) + (deleted ? 0 : 1) + replyCount);
  return counts;
}

/** The passages that students asked about, as `{ index, questions, open, meToos, weight }`, heaviest first. */
export function hotSpotsOf(passages, comments) {
  const indexes = new Map(passages.map(({ id }, index) => [id, index]));
  const spots = new Map();
  for (const comment of comments) {
    const index = indexes.get(comment.passage.id);
    if (index === undefined || !comment.question || comment.hidden || comment.deleted) continue;
    const spot = spots.get(index) ?? { index, questions: 0, open: 0, meToos: 0, weight: 0 };
    spot.questions += 1;
    spot.open += isOpenQuestion(comment) ? 1 : 0;
    spot.meToos += comment.meTooCount;
    spot.weight += 1 + comment.meTooCount;
    spots.set(index, spot);
  }
  return [...spots.values()].sort((a, b) => b.weight - a.weight || a.index - b.index);
}

/** Cuts the line into `count` stretches and sums the hot spots of each that has any. A bar's `index` is its heaviest passage. */
export function barsOf(line, spots, count) {
  const length = (line.to - line.from) / count;
  const bars = new Map();
  for (const { index, questions, weight } of spots) {
    const stretch = Math.min(count - 1, Math.floor((spanOf(line, index).from - line.from) / length));
    const bar = bars.get(stretch) ?? { position: line.from + (stretch + 0.5) * length, index, questions: 0, weight: 0 };
    bar.questions += questions;
    bar.weight += weight;
    bars.set(stretch, bar);
  }
  return [...bars.values()];
}
