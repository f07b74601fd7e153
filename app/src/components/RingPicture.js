import { View } from "react-native";
import Svg, { Circle, Ellipse, G, Path } from "react-native-svg";
import { useColors } from "@/context/AppearanceContext";
import { MOOD_COLORS, MOOD_INK, RING_COLORS } from "@/theme/colors";

/** The ring on a pale disc, for a drawing of 120 by 120. */
export function RingShape(placement) {
  const disc = useColors().primaryContainer;
  return (
    <G {...placement}>
      <Circle cx={60} cy={60} r={58} fill={disc} />
      <G transform="rotate(-24 60 60)" stroke={MOOD_INK} strokeWidth={2} strokeLinejoin="round" strokeLinecap="round">
        <Path d="M22 53v14a38 30 0 0 0 76 0V53z" fill={RING_COLORS.band} />
        <Ellipse cx={60} cy={53} rx={38} ry={30} fill={RING_COLORS.rim} />
        <Ellipse cx={60} cy={53} rx={33} ry={25} fill={RING_COLORS.inside} />
        <Path d="M28.3 60a33 25 0 0 1 63.4 0a33 25 0 0 1-63.4 0z" fill={disc} />
        <Path d="M48 36.6l7-1.3M65 35.3l7 1.3" stroke={MOOD_COLORS[2]} strokeWidth={4} />
        <Path d="M30 78q6 6 14 9" fill="none" stroke={RING_COLORS.rim} strokeWidth={2.5} />
      </G>
    </G>
  );
}

export function RingPicture({ size = 120 }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 120 120">
        <RingShape />
      </Svg>
    </View>
  );
}
