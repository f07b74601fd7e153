import { View } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";
import { MOOD_COLORS, MOOD_INK } from "@/theme/colors";

/** The face for a drawing of 36 by 36. */
export function FaceShape({ valence, ...placement }) {
  const smile = (valence - 3) * 3.5;
  const mouth = `M12 ${24 - smile / 4}Q18 ${24 + smile} 24 ${24 - smile / 4}`;
  return (
    <G {...placement}>
      <Circle cx={18} cy={18} r={17} fill={MOOD_COLORS[valence - 1]} stroke={MOOD_INK} strokeWidth={1.2} />
      <Path d={`M13 13v2.5M23 13v2.5${mouth}`} fill="none" stroke={MOOD_INK} strokeWidth={1.8} strokeLinecap="round" />
    </G>
  );
}

export function MoodFace({ valence, size = 36 }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 36 36">
        <FaceShape valence={valence} />
      </Svg>
    </View>
  );
}
