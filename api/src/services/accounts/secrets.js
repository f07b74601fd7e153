import { createHash, randomBytes } from "node:crypto";

export const newSecret = () => randomBytes(32).toString("base64url");

/** Tokens, codes and links are stored only as this. They are random, so a fast hash is enough. */
export const hashOf = (secret) => createHash("sha256").update(secret).digest("base64url");
