import { configureFonts, MD3DarkTheme, MD3LightTheme } from "react-native-paper";
import { DARK_COLORS, LIGHT_COLORS } from "./colors";
import { FONT } from "./fonts";

const fonts = configureFonts({ config: { fontFamily: FONT.regular, fontWeight: "400", letterSpacing: 0 } });
const extend = (base, colors) => ({ ...base, fonts, colors: { ...base.colors, ...colors } });

export const PAPER_THEMES = { light: extend(MD3LightTheme, LIGHT_COLORS), dark: extend(MD3DarkTheme, DARK_COLORS) };
