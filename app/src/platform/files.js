import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

const exportFolder = () => new Directory(Paths.cache, "exports");

/**
 * Starts a file in the cache's export folder, replacing one of that name. `write` appends text (as UTF-8) or a Uint8Array.
 * End it with `close`, or with `abort`, which deletes it and may also follow `close`. All three are synchronous, and throw when storage is full.
 */
export function createFile(name) {
  const file = new File(exportFolder(), name);
  file.create({ intermediates: true, overwrite: true });
  const encoder = new TextEncoder();
  let handle = file.open();

  function close() {
    const open = handle;
    handle = null;
    open?.close();
  }

  return {
    name,
    uri: file.uri,
    write: (chunk) => handle.writeBytes(typeof chunk === "string" ? encoder.encode(chunk) : chunk),
    close,
    abort() {
      close();
      if (file.exists) file.delete();
    },
  };
}

/** Opens the share sheet for a closed file. On Android the receiving app may read it after this resolves, so don't delete it then. */
export const shareFile = (file, { mimeType }) => shareAsync(file.uri, { mimeType, dialogTitle: file.name });

export function clearFiles() {
  const folder = exportFolder();
  if (folder.exists) folder.delete();
}
