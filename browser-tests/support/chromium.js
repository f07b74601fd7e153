import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

const NAMES = ["chromium", "chromium-browser", "google-chrome"];

function findChromium() {
  const candidates = process.env.PATH.split(delimiter).flatMap((folder) => NAMES.map((name) => join(folder, name)));
  const found = process.env.CHROMIUM ?? candidates.find((path) => existsSync(path));
  if (!found) throw new Error("Chromium was not found on PATH. Install it, or set CHROMIUM to its path.");
  return found;
}

export const LAUNCH_OPTIONS = { executablePath: findChromium(), args: ["--disable-gpu", "--disable-quic"] };
