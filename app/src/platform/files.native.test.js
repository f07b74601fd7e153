import { importTranscriptFile } from "@els/core/transcripts/importTranscript";
import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { clearFiles, createFile } from "./files";
import { pickFile } from "./pickFile";

// expo-file-system runs on the in-memory files that it ships for Jest.
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

function written(name, ...chunks) {
  const file = createFile(name);
  chunks.forEach(file.write);
  file.close();
  return file;
}

test("a file holds text and bytes in order, and replaces one of its name", async () => {
  written("a.csv", "something much longer");
  const { uri } = written("a.csv", "ö", Uint8Array.of(1, 2));
  expect([...(await new File(uri).bytes())]).toEqual([0xc3, 0xb6, 1, 2]);
});

test("abort deletes one file, and clearFiles all", () => {
  const [first, second] = [written("a.csv", "a"), written("b.csv", "b")];
  const existing = () => [first, second].map(({ uri }) => new File(uri).exists);
  first.abort();
  expect(existing()).toEqual([false, true]);
  clearFiles();
  clearFiles();
  expect(existing()).toEqual([false, false]);
});

test("the copy of a picked file is deleted, also when it is refused", async () => {
  const copy = new File(Paths.cache, "copy.vtt");
  copy.create({ intermediates: true });
  copy.write("abc");
  getDocumentAsync.mockResolvedValue({ assets: [{ name: "lecture.vtt", uri: copy.uri }] });
  await expect(pickFile(({ name, size }) => Promise.reject(new Error(`${name} ${size}`)))).rejects.toThrow("lecture.vtt 3");
  expect(copy.exists).toBe(false);
});

test("Expo's TextDecoder, which phones use, refuses a transcript that isn't UTF-8", () => {
  const inLatin1 = Uint8Array.from("Grüße aus der Vorlesung.", (letter) => letter.charCodeAt(0));
  expect(TextDecoder).toBe(require("expo/src/winter/TextDecoder").TextDecoder);
  expect(() => importTranscriptFile(inLatin1)).toThrow(expect.objectContaining({ code: "encoding" }));
});
