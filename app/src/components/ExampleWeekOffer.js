import { useWording } from "@/context/AppearanceContext";
import { useServices } from "@/context/ServicesContext";
import { useAction } from "@/hooks/useAction";
import { useStored } from "@/hooks/useStored";
import { Notice } from "./Notice";

/** `lectureStart` puts the example lecture where its transcript is, which may be an earlier day or another zone's hour. */
export function ExampleWeekOffer({ text, lectureStart, onLoaded }) {
  const { t } = useWording();
  const { exampleWeek } = useServices();
  const { data: isLoaded } = useStored(["sessions"], ["exampleWeek", lectureStart], () => exampleWeek.isLoaded(lectureStart));
  const [load, busy] = useAction(() => exampleWeek.load(lectureStart).then(onLoaded));

  if (isLoaded !== false) return null;
  return (
    <Notice tone="accent" icon="flask-outline" text={text ?? t("demo.exampleText")} action={{ label: t("demo.loadExample"), busy, onPress: load }} />
  );
}
