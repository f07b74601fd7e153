import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { Platform } from "react-native";

/**
 * Lets the user pick a file, and resolves to `take({ name, size, bytes() })`, or to null when they cancel.
 * Any type is offered, since phones know none for SRT or SBV. The app's copy is deleted afterwards: transcripts name students.
 */
export async function pickFile(take) {
  // The picker of iOS already hands over a temporary copy. A second one would leave the first behind.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: Platform.OS !== "ios" });
  if (!assets) return null;
  const copy = new File(assets[0].uri);
  try {
    return await take({ name: assets[0].name, size: copy.size, bytes: () => copy.bytes() });
  } finally {
    if (copy.exists) copy.delete();
  }
}
