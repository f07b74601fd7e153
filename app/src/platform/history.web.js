// Each screen gets an entry in the browser's history, or Back would leave the app. The address only tells the entries apart:
// it names no course or post, and an entry from before a reload leads `home`.
export const historyFrom = (home) => ({
  prefixes: [],
  getPathFromState: ({ index }) => (index ? `/?screen=${index}` : "/"),
  getStateFromPath: (path) => (path === "/" ? undefined : { routes: [{ name: home }] }),
});
