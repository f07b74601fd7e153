import { useState } from "react";
import { Button } from "@/components/Button";
import { Loaded } from "@/components/Loaded";
import { Notice } from "@/components/Notice";
import { Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useColors, useWording } from "@/context/AppearanceContext";
import { useFeedback, useOffline } from "@/hooks/useFeedback";
import { useMoment } from "@/scenes/feedback/parts/useMoment";

function Texts({ item }) {
  const { t } = useWording();
  const moment = useMoment();
  const look = { paddingLeft: 10, borderLeftWidth: 3, borderColor: useColors().outlineVariant };
  const query = useFeedback("earlierTexts", [item.courseId, item.id]);
  if (useOffline() && query.isError) return <Notice text={t("errors.offline")} />;

  return (
    <Loaded query={query}>
      {({ texts }) =>
        texts.map(({ revision, body, passages, receivedAt, late }) => (
          <Stack key={revision} gap={2} style={look}>
            <Text variant="label">{t(`feedback.work.${late ? "receivedLate" : "received"}`, { when: moment(receivedAt) })}</Text>
            <Text selectable variant="secondary">
              {[body, ...passages.map((passage) => passage.text)].filter(Boolean).join("\n\n")}
            </Text>
          </Stack>
        ))
      }
    </Loaded>
  );
}

/** What an edited submission said before, fetched when asked for. */
export function EarlierTexts({ item }) {
  const { t } = useWording();
  const [open, setOpen] = useState(false);
  const label = t(open ? "feedback.work.hideEarlier" : "feedback.work.showEarlier");
  return (
    <>
      <Button compact kind="text" icon="history" label={label} aria-expanded={open} onPress={() => setOpen(!open)} />
      {open ? <Texts item={item} /> : null}
    </>
  );
}
