// Long enough for a "save as" dialog that starts the download late.
const KEEP_ADDRESS_MS = 60_000;

export function createFile(name) {
  // Blobs let the browser move a large file out of the page's memory.
  const parts = [];
  return { name, parts, write: (chunk) => void parts.push(new Blob([chunk])), close() {}, abort: () => void parts.splice(0) };
}

export async function shareFile({ name, parts }, { mimeType }) {
  const href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
  Object.assign(document.createElement("a"), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_ADDRESS_MS);
}

/** Nothing is stored: a file goes with the last reference to it. */
export function clearFiles() {}
