// Each screen gets an entry in the browser's history, or Back would leave the app. The address only tells the entries apart:
// it names no course or post, and loading it opens the first screen.
export const HISTORY = {
  prefixes: [],
  getPathFromState: ({ index }) => (index ? `/?screen=${index}` : "/"),
  getStateFromPath: () => undefined,
};
