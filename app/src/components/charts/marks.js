// The shapes that charts draw. Without coordinates each fits a legend's 16-point square.
import { Circle, Path, Rect } from "react-native-svg";
import { useColors } from "@/context/AppearanceContext";
import { MOOD_COLORS, MOOD_INK } from "@/theme/colors";

export function CurveLine({ d = "M1 8H15", color = "primary" }) {
  return <Path testID="curve" d={d} fill="none" stroke={useColors()[color]} strokeWidth={2} strokeLinejoin="round" strokeLinecap="round" />;
}

/** A tint below a curve. `d` is closed along the plot's bottom. */
export function CurveArea({ d, color }) {
  return <Path d={d} fill={useColors()[color]} fillOpacity={0.14} />;
}

/** Never flatter than 2 points, so that a small value differs from a gap. */
export function Bar({ x = 8, width = 10, top = 2, bottom = 14, color = "primary" }) {
  const height = Math.max(2, bottom - top);
  return <Rect x={x - width / 2} y={bottom - height} width={width} height={height} rx={Math.min(4, width / 3)} fill={useColors()[color]} />;
}

export function PeakMark({ x = 8, y = 8 }) {
  return <Path d={`M${x - 5} ${y - 4}h10l-5 9z`} fill={useColors().error} />;
}

export function MoodDot({ x = 8, y = 8, valence = 4, testID }) {
  return <Circle testID={testID} cx={x} cy={y} r={6} fill={MOOD_COLORS[Math.round(valence) - 1]} stroke={MOOD_INK} strokeWidth={1.5} />;
}
