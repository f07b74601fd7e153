import { originsOf, readConfig, requireKnownProxy } from "./config.js";

const REAL = {
  HOST: "0.0.0.0",
  DATABASE_URL: "postgresql://db/study",
  PUBLIC_URL: "https://Study.example.edu/",
  TRUST_PROXY: "loopback, 10.0.1.0/24",
};

test("a real server takes every setting", () => {
  const config = requireKnownProxy(readConfig(REAL));
  expect(config).toMatchObject({ host: "0.0.0.0", databaseUrl: "postgresql://db/study", trustProxy: ["loopback", "10.0.1.0/24"] });
  expect(originsOf(config)).toEqual(["https://study.example.edu"]);
});

test("the demo stays on this computer and in its own folder, whatever is set", () => {
  const config = readConfig({ ...REAL, PORT: "4000" }, { demo: true });
  expect(config).toMatchObject({ host: "127.0.0.1", databaseUrl: undefined });
  expect(originsOf(config)).toEqual(["http://127.0.0.1:4000", "http://localhost:4000"]);
  expect(config.dataDir).not.toBe(readConfig({}).dataDir);
});

test.each([
  ["PORT", "eighty"],
  ["PUBLIC_URL", "study.example.edu"],
  ["PUBLIC_URL", "http://study.example.edu"],
  ["PUBLIC_URL", "https://example.edu/study"],
  ["DATABASE_URL", "mysql://db/study"],
  ["TRUST_PROXY", "true"],
  ["TRUST_PROXY", ""],
])("%s=%s is refused by name", (name, value) => {
  expect(() => requireKnownProxy(readConfig({ ...REAL, [name]: value }))).toThrow(new RegExp(`^${name}: must`));
});
