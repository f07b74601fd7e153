import { useWording } from "@/context/AppearanceContext";
import { LANGUAGES, THEMES } from "@/entities/settings";
import { useSettingsUpdate } from "./useSettingsUpdate";
import { useSettings } from "./useStore";

// Each language is named in itself, so that it can be found from the other.
const LANGUAGE_NAMES = { de: "Deutsch", en: "English" };
const THEME_ICONS = { light: "white-balance-sunny", dark: "weather-night", dynamic: "theme-light-dark" };

/** The props of the language and design pickers, which Onboarding and Settings share. */
export function useAppearanceChoices() {
  const { t, language } = useWording();
  const { theme } = useSettings();
  const update = useSettingsUpdate();

  return {
    language: {
      label: t("settings.language"),
      value: language,
      options: LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
      onChange: (value) => update({ language: value }),
    },
    theme: {
      label: t("settings.theme"),
      value: theme,
      options: THEMES.map((value) => ({ value, label: t(`settings.themes.${value}`), icon: THEME_ICONS[value] })),
      onChange: (value) => update({ theme: value }),
    },
  };
}
