import { createContext, useContext, useEffect } from "react";
import { Appearance, useColorScheme } from "react-native";
import { PaperProvider, useTheme } from "react-native-paper";
import { wordingFor } from "@/i18n/wording";
import { declareLanguage, systemLanguage } from "@/platform/language";
import { PAPER_THEMES } from "@/theme/themes";

const WordingContext = createContext(null);

export function AppearanceProvider({ language, theme, children }) {
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const wording = wordingFor(language ?? systemLanguage());

  useEffect(() => declareLanguage(wording.language), [wording]);
  // Makes the system's own pickers and keyboard follow. The web build has no such call.
  useEffect(() => Appearance.setColorScheme?.(theme === "dynamic" ? "unspecified" : theme), [theme]);

  return (
    <WordingContext value={wording}>
      <PaperProvider theme={PAPER_THEMES[theme === "dynamic" ? systemScheme : theme]}>{children}</PaperProvider>
    </WordingContext>
  );
}

/** Returns `{ t, format, language }`. */
export const useWording = () => useContext(WordingContext);

export const useColors = () => useTheme().colors;
