import { createRequire } from "node:module";
import { fileURLToPath } from "node:url";

export const APP_FOLDER = fileURLToPath(new URL("../app/", import.meta.url));
export const EXPO_CLI = createRequire(APP_FOLDER).resolve("expo/bin/cli");
export const EXPO_ENV = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
