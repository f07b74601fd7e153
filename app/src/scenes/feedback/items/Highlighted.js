import { matchRanges } from "@els/core/feedback/search";
import { Text as NativeText } from "react-native";
import { Text } from "@/components/Text";
import { useColors } from "@/context/AppearanceContext";
import { FONT } from "@/theme/fonts";

const LEAD_CHARS = 50;
const EXCERPT_CHARS = 600;

/** Cuts `text` to a few lines around its first hit. The lines past those that are shown would still cost layout time. */
function excerptOf(text, terms) {
  const hit = (terms && matchRanges(text, terms)[0]?.start) ?? 0;
  const lead = text.slice(Math.max(0, hit - LEAD_CHARS), hit);
  const start = lead.length === hit ? 0 : hit - lead.replace(/^\S*\s*/, "").length;
  const end = start + EXCERPT_CHARS;
  const words = text.slice(start, end).replace(/[\ud800-\udbff]$/, "");
  return `${start > 0 ? "… " : ""}${terms ? words.replace(/\s+/g, " ") : words}${end < text.length ? "…" : ""}`;
}

/** A Text in which core's search `terms` are marked. With `numberOfLines` it starts near the first of them. */
export function Highlighted({ text, terms, ...rest }) {
  const colors = useColors();
  const shown = rest.numberOfLines ? excerptOf(text, terms) : text;
  const ranges = terms ? matchRanges(shown, terms) : [];
  const mark = { fontFamily: FONT.bold, color: colors.onWarning, backgroundColor: colors.warning };

  return (
    <Text {...rest}>
      {ranges.flatMap(({ start, end }, index) => [
        shown.slice(ranges[index - 1]?.end ?? 0, start),
        <NativeText key={start} testID="hit" style={mark}>
          {shown.slice(start, end)}
        </NativeText>,
      ])}
      {shown.slice(ranges[ranges.length - 1]?.end ?? 0)}
    </Text>
  );
}
