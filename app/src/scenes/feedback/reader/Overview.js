import { useMemo, useState } from "react";
import { View } from "react-native";
import { Icon } from "@/components/Icon";
import { Fill, Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useWording } from "@/context/AppearanceContext";
import { barsOf, hotSpotsOf } from "@/entities/hotSpots";
import { COLUMN, GUTTER } from "@/theme/sizes";
import { Drawer } from "./Drawer";
import { HotSpots, hotSpotsSummary } from "./HotSpots";
import { MyStress } from "./MyStress";
import { Strip } from "./Strip";
import { BAR_COUNT, QuestionBars, StressOutline } from "./stripDrawings";

// The three forms of the bar below the text. `strip` holds the Strip's props.

const BAR = [COLUMN, { paddingHorizontal: GUTTER, paddingBottom: 4 }];

/** A strip under a heading that opens a drawer. `children` fills the drawer, given `closing`, which makes an action close it first. */
function ExplainedStrip({ title, summary, strip, children }) {
  const [open, setOpen] = useState(false);
  const closing = (action) => (index) => {
    setOpen(false);
    action(index);
  };

  return (
    <View style={BAR}>
      <Touchable aria-haspopup="dialog" onPress={() => setOpen(true)} style={{ justifyContent: "center", paddingTop: 4 }}>
        <Row>
          <Fill>
            <Text variant="label" maxFontSizeMultiplier={1.4}>
              {title}
            </Text>
            <Text variant="caption" maxFontSizeMultiplier={1.4}>
              {summary}
            </Text>
          </Fill>
          <Icon name="chevron-up" />
        </Row>
      </Touchable>
      <Strip {...strip} />
      {open && (
        <Drawer title={title} onClose={() => setOpen(false)}>
          {children(closing)}
        </Drawer>
      )}
    </View>
  );
}

export function PlainOverview({ strip }) {
  return (
    <Row gap={12} style={BAR}>
      <Fill>
        <Strip {...strip} />
      </Fill>
      <Text aria-hidden variant="caption" maxFontSizeMultiplier={1.4} style={{ minWidth: 96, textAlign: "right" }}>
        {strip.placeText}
      </Text>
    </Row>
  );
}

export function ClassOverview({ strip, passages, comments }) {
  const wording = useWording();
  const spots = useMemo(() => hotSpotsOf(passages, comments), [passages, comments]);
  const bars = useMemo(() => barsOf(strip.line, spots, BAR_COUNT), [strip.line, spots]);
  const draw = (plot) => <QuestionBars bars={bars} {...plot} />;

  return (
    <ExplainedStrip
      title={wording.t("reader.stuck.title")}
      summary={hotSpotsSummary(wording, passages, spots)}
      strip={{ ...strip, marks: bars, draw }}
    >
      {(closing) => <HotSpots passages={passages} spots={spots} onJump={closing(strip.onJump)} />}
    </ExplainedStrip>
  );
}

export function StressOverview({ strip, passages, stress, alignment, onAsk }) {
  const { t } = useWording();
  const summary = t("reader.stress.summary", { peaks: t("charts.peaks", { count: stress.peaks.length }) });
  const draw = (plot) => <StressOutline stress={stress} {...plot} />;

  return (
    <ExplainedStrip title={t("reader.stress.title")} summary={summary} strip={{ ...strip, marks: stress.peakMarks, draw }}>
      {(closing) => <MyStress {...{ passages, stress, alignment }} line={strip.line} onJump={closing(strip.onJump)} onAsk={closing(onAsk)} />}
    </ExplainedStrip>
  );
}
