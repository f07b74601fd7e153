import common from "./texts/common";
import account from "./texts/account";
import courses from "./texts/courses";
import errors from "./texts/errors";
import exportTexts from "./texts/export";
import analysis from "./texts/analysis";
import charts from "./texts/charts";
import demo from "./texts/demo";
import devices from "./texts/devices";
import live from "./texts/live";
import mood from "./texts/mood";
import compose from "./texts/compose";
import teaching from "./texts/teaching";
import consent from "./texts/consent";
import feedback from "./texts/feedback";
import onboarding from "./texts/onboarding";
import reader from "./texts/reader";
import recommendations from "./texts/recommendations";
import settings from "./texts/settings";
import study from "./texts/study";

// Each area's file holds both languages, so that a text and its translation change together.
const AREAS = {
  common,
  account,
  courses,
  errors,
  export: exportTexts,
  analysis,
  charts,
  demo,
  devices,
  live,
  mood,
  compose,
  teaching,
  consent,
  feedback,
  onboarding,
  reader,
  recommendations,
  settings,
  study,
};

const inLanguage = (language) => Object.fromEntries(Object.entries(AREAS).map(([area, texts]) => [area, texts[language]]));

export const TRANSLATIONS = { de: inLanguage("de"), en: inLanguage("en") };
