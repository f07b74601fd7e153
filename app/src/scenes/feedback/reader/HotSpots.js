import { EmptyState } from "@/components/EmptyState";
import { RowGroup } from "@/components/Rows";
import { Row } from "@/components/Stack";
import { Tag } from "@/components/Tag";
import { Text } from "@/components/Text";
import { useWording } from "@/context/AppearanceContext";
import { placeName } from "@/scenes/feedback/parts/placeName";
import { PassageLink } from "./PassageLink";

const tallyOf = (t, { questions, meToos }) =>
  [t("reader.stuck.questions", { count: questions }), meToos > 0 && t("reader.stuck.meToos", { count: meToos })].filter(Boolean).join(", ");

export function hotSpotsSummary(wording, passages, spots) {
  const { t } = wording;
  if (spots.length === 0) return t("reader.stuck.none");
  const sumOf = (key) => spots.reduce((sum, spot) => sum + spot[key], 0);
  const tally = tallyOf(t, { questions: sumOf("questions"), meToos: sumOf("meToos") });
  return t("reader.stuck.summary", { tally, place: placeName(wording, passages[spots[0].index], spots[0].index) });
}

/** Every passage that was asked about, the most asked first. */
export function HotSpots({ passages, spots, onJump }) {
  const { t } = useWording();
  if (spots.length === 0) return <EmptyState icon="comment-question-outline" title={t("reader.stuck.none")} text={t("reader.stuck.noneText")} />;

  return (
    <>
      <Text variant="secondary">{t("reader.stuck.caption")}</Text>
      <RowGroup>
        {spots.map(({ index, open, ...tally }) => (
          <PassageLink key={index} passage={passages[index]} index={index} description={tallyOf(t, tally)} onPress={() => onJump(index)}>
            <Row>
              {open > 0 ? (
                <Tag tone="warning" label={t("reader.stuck.open", { count: open })} />
              ) : (
                <Tag tone="success" icon="check" label={t("reader.stuck.answered")} />
              )}
            </Row>
          </PassageLink>
        ))}
      </RowGroup>
    </>
  );
}
