import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import { startTestApi } from "../../test/testApi.js";

const HASH = "0123456789abcdef".repeat(2);
const BUNDLE = `/_expo/static/js/web/index-${HASH}.js`;
const WASM = `/assets/__node_modules/.pnpm/sqlite.${HASH}.wasm`;
const FILES = { "/index.html": "<html><head></head></html>", [BUNDLE]: "void 0;".repeat(1000), [WASM]: "", "/favicon.ico": "" };
let webDir, real, demo;

beforeAll(async () => {
  webDir = mkdtempSync(join(tmpdir(), "els-web-"));
  for (const [path, content] of Object.entries(FILES)) {
    mkdirSync(dirname(join(webDir, path)), { recursive: true });
    writeFileSync(join(webDir, path), content);
  }
  [real, demo] = [await startTestApi({ webDir }), await startTestApi({ webDir, demo: true })];
});
afterAll(async () => {
  await Promise.all([real.close(), demo.close()]);
  rmSync(webDir, { recursive: true });
});

test.each(["/", "/index.html", "/signed-in?code=x"])("%s is the app, marked only in the demo", async (path) => {
  const { text, headers } = await real.http.get(path).expect("Content-Type", /html/).expect("Cache-Control", "no-cache");
  expect(text).toBe(FILES["/index.html"]);
  expect(Object.keys(headers).filter((name) => /opener|embedder/.test(name))).toEqual([]);
  expect((await demo.http.get(path)).text).toContain('<meta name="els-demo" content="true"></head>');
});

test("files with a hash in their name are kept for good, and the API's replies not at all", async () => {
  await real.http
    .get(BUNDLE)
    .expect("Content-Encoding", "gzip")
    .expect("Cache-Control", /immutable/);
  await real.http
    .get(WASM)
    .expect("Content-Type", "application/wasm")
    .expect("Cache-Control", /immutable/);
  await real.http.get("/favicon.ico").expect("Cache-Control", "no-cache");
  expect((await real.call(await real.createUser(), "getMe")).headers["cache-control"]).toBe("no-store");
});
