import { SourceSans3_400Regular } from "@expo-google-fonts/source-sans-3/400Regular";
import { SourceSans3_600SemiBold } from "@expo-google-fonts/source-sans-3/600SemiBold";
import { SourceSans3_700Bold } from "@expo-google-fonts/source-sans-3/700Bold";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";

export const FONT_ASSETS = { SourceSans3_400Regular, SourceSans3_600SemiBold, SourceSans3_700Bold, ...MaterialCommunityIcons.font };

// Android picks a custom font by family alone, so each weight is its own family.
export const FONT = { regular: "SourceSans3_400Regular", semibold: "SourceSans3_600SemiBold", bold: "SourceSans3_700Bold" };

export const TYPE = {
  figure: { fontFamily: FONT.bold, fontSize: 44, lineHeight: 52 },
  title: { fontFamily: FONT.bold, fontSize: 24, lineHeight: 32 },
  section: { fontFamily: FONT.semibold, fontSize: 20, lineHeight: 28 },
  cardTitle: { fontFamily: FONT.semibold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: FONT.regular, fontSize: 16, lineHeight: 24 },
  reading: { fontFamily: FONT.regular, fontSize: 17, lineHeight: 27 },
  strong: { fontFamily: FONT.semibold, fontSize: 16, lineHeight: 24 },
  secondary: { fontFamily: FONT.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: FONT.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONT.regular, fontSize: 12, lineHeight: 16 },
};

/** How far a phone's text size setting enlarges type. As in both systems' own styles, what is already large grows less. */
export const MAX_TEXT_SCALE = { figure: 1.3, title: 1.4, section: 1.4, cardTitle: 1.6, button: 1.5, body: 2 };
