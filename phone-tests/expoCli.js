import { spawnSync } from "node:child_process";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { APP_FOLDER, EXPO_CLI, EXPO_ENV } from "../scripts/expo.js";

export const BACKEND_URL = "https://study.example.org";
export const STUDY_CONTACT = "Test study team, study@example.org";

/** Runs Expo's command line as for a production build. Returns its `status` and `output`. */
export function expo(args, { cwd = APP_FOLDER, backendUrl = BACKEND_URL, studyContact = STUDY_CONTACT } = {}) {
  const env = { ...EXPO_ENV, CI: "1", EXPO_PUBLIC_BACKEND_URL: backendUrl, EXPO_PUBLIC_STUDY_CONTACT: studyContact };
  const { status, stdout, stderr } = spawnSync(process.execPath, [EXPO_CLI, ...args], { cwd, env, encoding: "utf8" });
  return { status, output: stdout + stderr };
}

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), "els-phone-"));
  process.on("exit", () => rmSync(folder, { recursive: true, force: true }));
  return folder;
}
