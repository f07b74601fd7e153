import { View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { MOOD_COLORS, MOOD_INK } from "@/theme/colors";

export function MoodFace({ valence, size = 36 }) {
  const smile = (valence - 3) * 3.5;
  const mouth = `M12 ${24 - smile / 4}Q18 ${24 + smile} 24 ${24 - smile / 4}`;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 36 36">
        <Circle cx={18} cy={18} r={17} fill={MOOD_COLORS[valence - 1]} stroke={MOOD_INK} strokeWidth={1.2} />
        <Path d={`M13 13v2.5M23 13v2.5${mouth}`} fill="none" stroke={MOOD_INK} strokeWidth={1.8} strokeLinecap="round" />
      </Svg>
    </View>
  );
}
