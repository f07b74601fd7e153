import { TRANSLATIONS } from "./translations";
import { wordingFor } from "./wording";

function placeholdersByKey(texts, path = "") {
  return Object.entries(texts).flatMap(([key, text]) =>
    typeof text === "string" ? [`${path}${key}: ${[...new Set(text.match(/%\{\w+\}/g))].sort()}`] : placeholdersByKey(text, `${path}${key}.`),
  );
}

test("German and English have the same keys and placeholders", () => {
  expect(placeholdersByKey(TRANSLATIONS.de).sort()).toEqual(placeholdersByKey(TRANSLATIONS.en).sort());
});

test("a value that looks like a placeholder stays text", () => {
  expect(wordingFor("en").t("common.characters", { used: "%{limit} $&", limit: 5 })).toBe("%{limit} $& of 5 characters");
});

test("numbers and durations follow the language", () => {
  const [de, en] = [wordingFor("de").format, wordingFor("en").format];
  expect([de.number(1234.5, 2), en.number(1234.5, 2), en.number(null)]).toEqual(["1.234,50", "1,234.50", "–"]);
  expect([en.duration(0.4), en.duration(59.6), de.duration(95)]).toEqual(["< 1 min", "1 h 0 min", "1 Std. 35 Min."]);
});
