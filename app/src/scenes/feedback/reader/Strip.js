import { useMemo, useRef, useState } from "react";
import { View } from "react-native";
import Svg, { Circle, Line } from "react-native-svg";
import { Adjustable } from "@/components/Adjustable";
import { useColors, useWording } from "@/context/AppearanceContext";
import { linearScale } from "@/entities/chartGeometry";
import { passageNear } from "@/entities/lectureLine";
import { TARGET } from "@/theme/sizes";

const KNOB = 6;
const FLOOR = TARGET - KNOB - 1;
const SNAP = 14;

/**
 * The whole text as one line, with a knob at the passage `index`. A tap or drag goes there, or to one of `marks` close by.
 * `draw` draws above the line, given `{ xOf, top, bottom, width }`.
 */
export function Strip({ line, index, placeText, marks = [], onJump, draw }) {
  const { t } = useWording();
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const [dragX, setDragX] = useState(null);
  const origin = useRef(0);
  const [left, right] = [KNOB + 1, width - KNOB - 1];
  const xOf = useMemo(() => linearScale(line.from, line.to, left, right), [line, left, right]);
  const positionOf = linearScale(left, right, line.from, line.to);
  const fingerX = ({ nativeEvent }) => Math.min(right, Math.max(left, nativeEvent.pageX - origin.current));
  const knobX = dragX ?? xOf(line.starts[index]);
  const baseline = draw ? FLOOR : TARGET / 2;

  const dragging = {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant(event) {
      origin.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
      setDragX(fingerX(event));
    },
    onResponderMove: (event) => setDragX(fingerX(event)),
    onResponderTerminate: () => setDragX(null),
    onResponderRelease(event) {
      setDragX(null);
      onJump(passageNear(line, marks, positionOf(fingerX(event)), positionOf(SNAP) - positionOf(0)));
    },
  };

  return (
    <Adjustable
      label={t("reader.place")}
      min={0}
      max={line.starts.length - 1}
      value={index}
      valueText={placeText}
      onChange={onJump}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={{ height: TARGET, cursor: "pointer" }}
      {...dragging}
    >
      <View aria-hidden style={{ position: "absolute", pointerEvents: "none" }}>
        {width > 0 && (
          <Svg width={width} height={TARGET}>
            {draw?.({ xOf, top: 2, bottom: FLOOR - 3, width: right - left })}
            <Line x1={left} x2={right} y1={baseline} y2={baseline} stroke={colors.outlineVariant} strokeWidth={3} strokeLinecap="round" />
            <Line x1={left} x2={knobX} y1={baseline} y2={baseline} stroke={colors.primary} strokeWidth={3} strokeLinecap="round" />
            <Circle cx={knobX} cy={baseline} r={KNOB} fill={colors.primary} stroke={colors.background} strokeWidth={1.5} />
          </Svg>
        )}
      </View>
    </Adjustable>
  );
}
