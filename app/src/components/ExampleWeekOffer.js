import { useWording } from "@/context/AppearanceContext";
import { useServices } from "@/context/ServicesContext";
import { useAction } from "@/hooks/useAction";
import { useStored } from "@/hooks/useStored";
import { Notice } from "./Notice";

/**
 * Offers the example week until one is stored. `lectureStart` puts its lecture where the transcript is, which may be
 * an earlier day or another zone's hour; a week that has it elsewhere is offered the move.
 */
export function ExampleWeekOffer({ text, lectureStart, onLoaded }) {
  const { t } = useWording();
  const { exampleWeek } = useServices();
  const read = async () => ({ stored: await exampleWeek.isLoaded(), fits: await exampleWeek.isLoaded(lectureStart) });
  const { data: week } = useStored(["sessions"], ["exampleWeek", lectureStart], read);
  const [load, busy] = useAction(() => exampleWeek.load(lectureStart).then(onLoaded));

  if (!week || week.fits) return null;
  const [explanation, label] = week.stored ? [t("demo.moveText"), t("demo.move")] : [text ?? t("demo.exampleText"), t("demo.loadExample")];
  return <Notice tone="accent" icon="flask-outline" text={explanation} action={{ label, busy, onPress: load }} />;
}
