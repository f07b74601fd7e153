import { ConsentNeeded } from "@/components/ConsentNeeded";
import { Loaded } from "@/components/Loaded";
import { Screen } from "@/components/Screen";
import { useWording } from "@/context/AppearanceContext";
import { useServices } from "@/context/ServicesContext";
import { hasConsent } from "@/entities/settings";
import { useSettings } from "@/hooks/useStore";
import { useStored } from "@/hooks/useStored";
import { MoodForm } from "./MoodForm";

/** Route params: `moodId` opens a saved entry, and `canBackdate` offers a time for a new one. */
export function MoodEntryScreen({ route }) {
  const { t } = useWording();
  const { journal } = useServices();
  const { moodId, canBackdate } = route.params ?? {};
  const consented = hasConsent(useSettings());
  const saved = useStored([], ["mood", moodId], () => journal.mood(moodId), { enabled: Boolean(moodId), gcTime: 0 });

  if (moodId ? saved.data : consented) return <MoodForm saved={saved.data} canBackdate={canBackdate} />;
  return <Screen title={t("mood.entry")}>{moodId ? <Loaded query={saved}>{() => null}</Loaded> : <ConsentNeeded />}</Screen>;
}
