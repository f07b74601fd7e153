import { View } from "react-native";
import Svg, { G, Path, Rect } from "react-native-svg";
import { FaceShape } from "@/components/MoodFace";
import { RingShape } from "@/components/RingPicture";
import { useColors } from "@/context/AppearanceContext";

function Scene({ children }) {
  return (
    <View aria-hidden style={{ width: "100%", maxWidth: 360, aspectRatio: 2, alignSelf: "center" }}>
      <Svg width="100%" height="100%" viewBox="0 0 320 160">
        <G fill="none" stroke={useColors().primary} strokeWidth={3} strokeLinecap="round" strokeLinejoin="round">
          {children}
        </G>
      </Svg>
    </View>
  );
}

/** A curve that runs from the ring through three moods. */
export function WelcomePicture() {
  return (
    <Scene>
      <Path d="M110 104h22c20 0 20-62 38-62s26 42 56 48 34 26 62 26h24" />
      <RingShape transform="translate(4 24)" stroke="none" />
      <FaceShape valence={2} transform="translate(148 14) scale(1.2)" />
      <FaceShape valence={3} transform="translate(206 68) scale(1.2)" />
      <FaceShape valence={5} transform="translate(272 94) scale(1.2)" />
    </Scene>
  );
}

/** The ring sends to a phone that draws its curve. */
export function BluetoothPicture() {
  const colors = useColors();
  return (
    <Scene>
      <RingShape transform="translate(24 20)" stroke="none" />
      <Path d="M158 68q8 12 0 24M172 59q14 21 0 42M186 50q20 30 0 60" />
      <Rect x={216} y={12} width={76} height={136} rx={16} fill={colors.surface} />
      <Path d="M246 24h16M228 94h8c10 0 8-34 17-34s8 28 27 30" />
      <Rect x={230} y={118} width={48} height={14} rx={7} fill={colors.primaryContainer} stroke="none" />
    </Scene>
  );
}
