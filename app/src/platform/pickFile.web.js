import { getDocumentAsync } from "expo-document-picker";

export async function pickFile(take) {
  // With `base64`, the picker would read the whole file before its size can be checked.
  const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
  if (!asset) return null;
  URL.revokeObjectURL(asset.uri);
  return take({ name: asset.name, size: asset.size, bytes: async () => new Uint8Array(await asset.file.arrayBuffer()) });
}
