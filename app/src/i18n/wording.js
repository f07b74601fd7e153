import { I18n } from "i18n-js";
import { createFormats } from "./formats";
import { TRANSLATIONS } from "./translations";

function createWording(language) {
  const i18n = new I18n(TRANSLATIONS, { locale: language });
  // One pass: the library's own would fill in a placeholder that it finds inside a user's text.
  i18n.interpolate = (_i18n, text, values) => text.replace(/%\{(\w+)\}/g, (_match, name) => values[name]);
  const t = (key, values) => i18n.t(key, values);
  return { language, t, format: createFormats(language, t) };
}

const WORDINGS = { de: createWording("de"), en: createWording("en") };

/** `t` translates, and `format` writes dates and numbers. Any language but German gets English. */
export const wordingFor = (language) => WORDINGS[language] ?? WORDINGS.en;
