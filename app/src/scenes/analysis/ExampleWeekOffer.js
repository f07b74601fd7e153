import { Notice } from "@/components/Notice";
import { useWording } from "@/context/AppearanceContext";
import { useServices } from "@/context/ServicesContext";
import { useAction } from "@/hooks/useAction";
import { useStored } from "@/hooks/useStored";

export function ExampleWeekOffer({ onLoaded }) {
  const { t } = useWording();
  const { exampleWeek } = useServices();
  const { data: isLoaded } = useStored(["sessions"], ["exampleWeek"], exampleWeek.isLoaded);
  const [load, busy] = useAction(() => exampleWeek.load().then(onLoaded));

  if (isLoaded !== false) return null;
  return <Notice tone="accent" icon="flask-outline" text={t("demo.exampleText")} action={{ label: t("demo.loadExample"), busy, onPress: load }} />;
}
