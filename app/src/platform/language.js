import { getLocales } from "expo-localization";

export const systemLanguage = () => getLocales()[0].languageCode;

/** Tells assistive technology the page's language. A phone's screen reader uses the phone's. */
export function declareLanguage(language) {
  if (globalThis.document) globalThis.document.documentElement.lang = language;
}
