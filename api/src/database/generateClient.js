import { execFileSync } from "node:child_process";
import { createHash } from "node:crypto";
import { existsSync, mkdirSync, mkdtempSync, readdirSync, readFileSync, renameSync, rmSync } from "node:fs";
import { createRequire } from "node:module";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

const SCHEMA = fileURLToPath(new URL("../../prisma/schema", import.meta.url));
const GENERATED = fileURLToPath(new URL("../../generated", import.meta.url));
const require = createRequire(import.meta.url);

function schemaHash() {
  const hash = createHash("sha256").update(require("../../package.json").dependencies["@prisma/client-runtime-utils"]);
  for (const file of readdirSync(SCHEMA).sort()) hash.update(readFileSync(join(SCHEMA, file)));
  return hash.digest("hex").slice(0, 12);
}

/** Returns the folder of the Prisma client for today's schema. A release ships it; a checkout generates it on first use. */
export function generatedClientFolder() {
  const folder = join(GENERATED, schemaHash());
  if (existsSync(folder)) return folder;

  mkdirSync(GENERATED, { recursive: true });
  const draft = mkdtempSync(join(GENERATED, "draft-"));
  try {
    execFileSync(process.execPath, [require.resolve("prisma/build/index.js"), "generate", "--schema", SCHEMA], {
      stdio: "pipe",
      // Generating needs no schema engine, but Prisma downloads one unless it is given a path.
      env: { ...process.env, PRISMA_CLIENT_FOLDER: draft, PRISMA_SCHEMA_ENGINE_BINARY: process.execPath, CHECKPOINT_DISABLE: "1" },
    });
    renameSync(draft, folder);
  } catch (error) {
    // Another process may have been quicker.
    if (!existsSync(folder)) throw error;
  } finally {
    rmSync(draft, { recursive: true, force: true });
  }
  return folder;
}
