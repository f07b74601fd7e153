import { EXAMPLE_LECTURE } from "@els/core/demo/exampleLecture";
import { MINUTE_MS } from "@els/core/samples/limits";
import { ExampleWeekOffer } from "@/components/ExampleWeekOffer";
import { Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useWording } from "@/context/AppearanceContext";
import { useServices } from "@/context/ServicesContext";
import { COLUMN, GUTTER } from "@/theme/sizes";

/** What stands above the first passage. `lacksRecording` says that only a recording is missing for the stress curve. */
export function Opening({ item, passageCount, lacksRecording }) {
  const { t, format } = useWording();
  const { environment } = useServices();
  const facts = [
    item.authorName,
    format.date(item.lectureDate ?? item.createdAt),
    item.durationMs ? format.duration(item.durationMs / MINUTE_MS) : t("reader.passages", { count: passageCount }),
  ];

  // On the web the list's header is no flex box, so only margins centre it.
  return (
    <Stack gap={8} style={[COLUMN, { marginHorizontal: "auto", padding: GUTTER, paddingBottom: 4 }]}>
      <Text variant="label">{facts.filter(Boolean).join(" · ")}</Text>
      {item.body ? <Text selectable>{item.body}</Text> : null}
      <Text variant="secondary">{t("reader.hint")}</Text>
      {lacksRecording && environment.isDemo && item.title === EXAMPLE_LECTURE.title ? (
        <ExampleWeekOffer text={t("reader.stress.offer")} lectureStart={Date.parse(item.startsAt)} />
      ) : null}
    </Stack>
  );
}
