import { existsSync, readdirSync } from "node:fs";
import js from "@eslint/js";
import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";

// A layer imports only from its own row and the rows below it.
const LAYERS = [
  ["navigation"],
  ["scenes"],
  ["components"],
  ["context", "hooks"],
  ["platform", "theme", "i18n"],
  ["services"],
  ["database"],
  ["entities"],
];
const REACT_FREE = ["services", "database", "entities"];
const TESTS = ["**/*.test.js", "**/test/**"];

const noClimbing = { regex: "^\\.\\./", message: "Use @/ to leave a folder, so that the direction can be checked." };
const noReact = {
  regex: "^(react$|react-native($|-(?!uuid))|expo($|-)|@react-|@tanstack/)",
  message: "This layer is handed its platform, so that it also runs in Node.",
};

function restrictImports(folder, layer, ...more) {
  const row = LAYERS.findIndex((names) => names.includes(layer));
  const above = LAYERS.slice(0, row).flat();
  const patterns = [noClimbing, ...more];
  if (above.length) patterns.push({ regex: `^@/(${above.join("|")})(/|$)`, message: `${layer} may not import from a layer above it.` });
  if (REACT_FREE.includes(layer)) patterns.push(noReact);
  return { files: [`app/src/${folder}/**`], ignores: TESTS, rules: { "no-restricted-imports": ["error", { patterns }] } };
}

// What Node and browsers have and a phone lacks: Hermes as React Native 0.86 ships it, with Expo's additions.
const notOnPhones = { message: "Phones lack this. Hermes runs the app and core there." };
const membersOf = (object, names) => names.split(" ").map((property) => ({ ...(object && { object }), property, ...notOnPhones }));
const PHONE_RULES = {
  "no-restricted-properties": [
    "error",
    ...membersOf(null, "toSorted throwIfAborted formatRange fromBase64 toBase64 fromHex toHex getOrInsert"),
    ...membersOf("Intl", "DisplayNames DurationFormat ListFormat Locale PluralRules RelativeTimeFormat Segmenter supportedValuesOf"),
    ...membersOf("Object", "groupBy"),
    ...membersOf("Map", "groupBy"),
    ...membersOf("Array", "fromAsync"),
    ...membersOf("RegExp", "escape"),
  ],
  "no-restricted-globals": [
    "error",
    ..."Buffer CompressionStream FinalizationRegistry Iterator crypto document localStorage location navigator sessionStorage"
      .split(" ")
      .map((name) => ({ name, ...notOnPhones })),
  ],
  "no-restricted-syntax": [
    "error",
    { selector: "Literal[regex.flags=/v/]", ...notOnPhones },
    {
      selector:
        "MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!='Object'][property.name=/^(map|filter|find|some|every|reduce|forEach|flatMap|take|drop|toArray)$/]",
      message: "Hermes has no iterator helpers. Spread into an array first.",
    },
    { selector: "NewExpression[callee.name='TextDecoder'] > Literal[value!='utf-8']", message: "On phones TextDecoder reads only UTF-8." },
    {
      selector: "ImportDeclaration[source.value='react-native'] > ImportSpecifier[imported.name='Modal']",
      message: "Use Dialog from @/platform/dialogs, since iOS shows one modal at a time.",
    },
  ],
};

const scenesFolder = new URL("app/src/scenes", import.meta.url);
const scenes = existsSync(scenesFolder) ? readdirSync(scenesFolder) : [];

export default defineConfig([
  globalIgnores(["build", "dist", "data", "api/generated", "app/android", "app/ios", "**/.expo"]),
  { files: ["**/*.{js,cjs,mjs}"], extends: [js.configs.recommended] },
  { files: ["**/*.{js,cjs,mjs}"], ignores: ["app/src/**", "core/src/**"], languageOptions: { globals: globals.node } },
  { files: ["core/src/**"], languageOptions: { globals: globals["shared-node-browser"] } },
  { files: ["browser-tests/**", "bench/screens/**"], languageOptions: { globals: globals.browser } },
  { files: TESTS, languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    files: ["app/**/*.js"],
    extends: [expo],
    settings: { react: { version: "19" } },
    // Metro and Jest resolve imports; these rules would parse every library to do it again.
    rules: Object.fromEntries(
      ["no-unresolved", "namespace", "named", "default", "export", "no-named-as-default", "no-named-as-default-member"].map((rule) => [
        `import/${rule}`,
        "off",
      ]),
    ),
  },
  { files: ["**/*.{js,cjs,mjs}"], rules: { "no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }] } },
  { files: ["app/src/**", "core/src/**"], ignores: [...TESTS, "**/*.web.js", "app/src/platform/dialogs.js"], rules: PHONE_RULES },
  ...LAYERS.flat().map((layer) => restrictImports(layer, layer)),
  ...scenes.map((scene) =>
    restrictImports(`scenes/${scene}`, "scenes", { regex: `^@/scenes/(?!${scene}/)`, message: "Scenes don't import each other." }),
  ),
  {
    files: ["core/src/**", "api/src/**"],
    rules: { "no-restricted-imports": ["error", { patterns: [{ regex: "^@/|/app/|@els/app", message: "Only the app imports the app." }] }] },
  },
]);
