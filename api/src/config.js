import { resolve } from "node:path";
import { fileURLToPath } from "node:url";
import { z } from "zod";
import { OperatorError } from "./operatorError.js";

const isOrigin = (text) => URL.canParse(text) && /^https?:\/\/[^/?#@]+\/?$/.test(text);
const isLoopback = (host) => ["127.0.0.1", "localhost", "::1", "[::1]"].includes(host);

const proxyAddress = z.union([z.enum(["loopback", "linklocal", "uniquelocal"]), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: 'must list the proxy\'s addresses, such as "loopback" or "10.0.0.5, 10.0.1.0/24"',
});

const settings = z.object({
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number({ error: "must be a number" }).int().min(0).max(65535).default(3000),
  PUBLIC_URL: z
    .string()
    .refine(isOrigin, "must be an address without a path, such as https://study.example.edu")
    .transform((text) => new URL(text))
    .refine((url) => url.protocol === "https:" || isLoopback(url.hostname), "must start with https://, since passwords and health data travel to it")
    .optional(),
  DATA_DIR: z.string().optional(),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "must start with postgresql://")
    .optional(),
  TRUST_PROXY: z
    .string()
    .transform((text) => text.split(",").map((part) => part.trim()))
    .pipe(z.array(proxyAddress))
    .default([]),
});

/** Reads the settings from environment variables. An empty variable counts as unset. */
export function readConfig(env, { demo = false } = {}) {
  // Anyone can sign in to the demo. Settings that were meant for a real server must not publish it, or put it into that database.
  const applies = ([name, value]) => value !== "" && (!demo || ["PORT", "DATA_DIR"].includes(name));
  const result = settings.safeParse(Object.fromEntries(Object.entries(env).filter(applies)));
  if (!result.success) throw new OperatorError(result.error.issues.map(({ path, message }) => `${path[0]}: ${message}`).join("\n"));
  const { HOST, PORT, PUBLIC_URL, DATA_DIR, DATABASE_URL, TRUST_PROXY } = result.data;
  return {
    demo,
    host: HOST,
    port: PORT,
    publicUrl: PUBLIC_URL?.origin,
    dataDir: resolve(DATA_DIR ?? (demo ? "data/demo" : "data/server")),
    databaseUrl: DATABASE_URL,
    trustProxy: TRUST_PROXY,
    passwordCost: 10,
    webDir: fileURLToPath(new URL("../../build/web", import.meta.url)),
  };
}

/** HTTPS means a proxy. Unless it is named, everyone would share its address and its rate limits. */
export function requireKnownProxy(config) {
  if (!config.publicUrl?.startsWith("https:") || config.trustProxy.length) return config;
  throw new OperatorError('TRUST_PROXY: must name the proxy that serves PUBLIC_URL, such as "loopback" for one on this machine');
}

/** Where browsers reach this server. The first is the one that links are made with. */
export function originsOf({ publicUrl, port }) {
  return publicUrl ? [publicUrl] : ["127.0.0.1", "localhost"].map((host) => new URL(`http://${host}:${port}`).origin);
}
