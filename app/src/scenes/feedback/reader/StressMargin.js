import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useColors } from "@/context/AppearanceContext";
import { linearScale } from "@/entities/chartGeometry";
import { curveBetween } from "@/entities/lectureStress";

export const MARGIN_WIDTH = 28;
const HEIGHT = 100;
const xOf = linearScale(0, 100, 3, MARGIN_WIDTH - 1);

/** The stress curve beside one passage. Time runs down, and the drawing stretches to the row, so that the rows' curves join. */
export function StressMargin({ curve, span }) {
  const colors = useColors();
  const yOf = linearScale(span.from, span.to, 0, HEIGHT);
  const lines = curveBetween(curve, span).map((segment) => ({
    points: segment.map(({ ts, value }) => `${xOf(value).toFixed(1)} ${yOf(ts).toFixed(1)}`).join("L"),
    top: yOf(segment[0].ts),
    bottom: yOf(segment.at(-1).ts),
  }));

  return (
    <View aria-hidden style={styles.margin}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${MARGIN_WIDTH} ${HEIGHT}`} preserveAspectRatio="none">
        <Path d={lines.map(({ points, top, bottom }) => `M0 ${top}L${points}L0 ${bottom}z`).join("")} fill={colors.tertiary} fillOpacity={0.14} />
        <Path
          d={lines.map(({ points }) => `M${points}`).join("")}
          fill="none"
          stroke={colors.tertiary}
          strokeWidth={1.5}
          vectorEffect="non-scaling-stroke"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ margin: { position: "absolute", top: 0, bottom: 0, left: 0, width: MARGIN_WIDTH } });
