import Svg, { Circle, Path } from "react-native-svg";
import { useColors } from "@/context/AppearanceContext";

/** A wave that grows higher and faster with `arousal`, in the size and shape of a MoodFace. */
export function ArousalWave({ arousal, size }) {
  const colors = useColors();
  const swings = arousal + 1;
  const width = 22 / swings;
  const wave = `M7 18q${width / 2} ${-4 * arousal + 1} ${width} 0${`t${width} 0`.repeat(swings - 1)}`;
  return (
    <Svg width={size} height={size} viewBox="0 0 36 36">
      <Circle cx={18} cy={18} r={17} fill={colors.secondaryContainer} stroke={colors.onSecondaryContainer} strokeWidth={1.2} />
      <Path d={wave} fill="none" stroke={colors.onSecondaryContainer} strokeWidth={1.6} strokeLinecap="round" strokeLinejoin="round" />
    </Svg>
  );
}
