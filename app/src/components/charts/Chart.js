import { useState } from "react";
import { View } from "react-native";
import Svg, { G, Line, Text as SvgText } from "react-native-svg";
import { Card } from "@/components/Card";
import { Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useColors, useWording } from "@/context/AppearanceContext";
import { linearScale } from "@/entities/chartGeometry";
import { FONT } from "@/theme/fonts";
import { RADIUS } from "@/theme/sizes";

const MARGIN = { top: 32, bottom: 26, left: 38, right: 20 };

export function AxisText({ color = "onSurfaceVariant", ...rest }) {
  return <SvgText fontFamily={FONT.regular} fontSize={12} fill={useColors()[color]} textAnchor="middle" {...rest} />;
}

/**
 * A card with a plot, its axes, a legend and a text summary.
 * `x` is `{ from, to, ticks: [{ value, label }] }`, `y` is `{ ticks, digits, unit }`, and `legend` holds `{ label, mark }`.
 * `children` draws the data, given `{ xOf, yOf, left, right, top, bottom }`.
 */
export function Chart({ title, summary, x, y, legend = [], height = 220, children }) {
  const colors = useColors();
  const { format } = useWording();
  const [width, setWidth] = useState(0);
  const box = { left: MARGIN.left, right: width - MARGIN.right, top: MARGIN.top, bottom: height - MARGIN.bottom };
  const xOf = linearScale(x.from, x.to, box.left, box.right);
  const yOf = linearScale(y.ticks[0], y.ticks.at(-1), box.bottom, box.top);

  return (
    <Card style={{ padding: 12 }}>
      <Text variant="cardTitle" role="heading" aria-level={2}>
        {title}
      </Text>
      <View
        accessible
        role="img"
        aria-label={`${title}. ${summary}`}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={{ height, overflow: "hidden", borderRadius: RADIUS.option, backgroundColor: colors.background }}
      >
        {width > 0 && (
          <Svg width={width} height={height}>
            <AxisText x={8} y={16} textAnchor="start">
              {y.unit}
            </AxisText>
            {y.ticks.map((tick) => (
              <G key={tick}>
                <Line x1={box.left} x2={box.right} y1={yOf(tick)} y2={yOf(tick)} stroke={colors.outlineVariant} strokeDasharray="4 4" />
                <AxisText x={box.left - 6} y={yOf(tick) + 4} textAnchor="end">
                  {format.number(tick, y.digits)}
                </AxisText>
              </G>
            ))}
            {x.ticks.map(({ value, label }) => (
              <AxisText key={value} x={xOf(value)} y={height - 8}>
                {label}
              </AxisText>
            ))}
            {children({ ...box, xOf, yOf })}
          </Svg>
        )}
      </View>
      {legend.length > 0 && (
        <Row wrap gap={4} style={{ columnGap: 16 }}>
          {legend.map(({ label, mark }) => (
            <Row key={label} gap={6} style={{ maxWidth: "100%" }}>
              <View aria-hidden>
                <Svg width={16} height={16}>
                  {mark}
                </Svg>
              </View>
              <Text variant="caption">{label}</Text>
            </Row>
          ))}
        </Row>
      )}
      <Text variant="secondary" aria-hidden>
        {summary}
      </Text>
    </Card>
  );
}
