/** The platform's export files, as texts in `disk` by name. */
export function createMemoryFiles() {
  const disk = new Map();
  return {
    disk,
    createFile(name) {
      disk.set(name, "");
      return { name, write: (text) => disk.set(name, disk.get(name) + text), close() {}, abort: () => disk.delete(name) };
    },
    clearFiles: () => disk.clear(),
  };
}
