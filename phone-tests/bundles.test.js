import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { before, test } from "node:test";
import { BACKEND_URL, expo, scratchFolder, STUDY_CONTACT } from "./expoCli.js";

const folder = scratchFolder();
// Hermes has no bytecode compiler for Linux on Arm.
const bytecode = process.platform === "linux" && process.arch !== "x64" ? ["--no-bytecode"] : [];

before(() => {
  const { status, output } = expo(["export", "--platform", "android", "--platform", "ios", "--source-maps", "--output-dir", folder, ...bytecode]);
  assert.equal(status, 0, output);
});

for (const platform of ["android", "ios"]) {
  test(`the ${platform} bundle holds the real radio, the backend's address and the study's contact, and no simulated ring`, () => {
    const { bundle } = JSON.parse(readFileSync(join(folder, "metadata.json"))).fileMetadata[platform];
    const { sources } = JSON.parse(readFileSync(join(folder, `${bundle}.map`)));

    assert.ok(sources.some((path) => path.includes("react-native-ble-plx")));
    assert.ok(sources.some((path) => path.includes("src/services/ring/")));
    assert.deepEqual(
      sources.filter((path) => /app\/(src\/services\/(ring\/simulator|demo)|test)\//.test(path)),
      [],
    );
    assert.ok(readFileSync(join(folder, bundle)).includes(BACKEND_URL));
    assert.ok(readFileSync(join(folder, bundle)).includes(STUDY_CONTACT));
  });
}

test("a production build refuses a backend that isn't HTTPS", () => {
  const { status, output } = expo(["export", "--platform", "android", "--output-dir", scratchFolder()], { backendUrl: "http://study.example.org" });
  assert.notEqual(status, 0);
  assert.match(output, /EXPO_PUBLIC_BACKEND_URL to be an https/);
});

test("a production build refuses a consent text without a contact", () => {
  const { status, output } = expo(["export", "--platform", "android", "--output-dir", scratchFolder()], { studyContact: " " });
  assert.notEqual(status, 0);
  assert.match(output, /needs EXPO_PUBLIC_STUDY_CONTACT/);
});
