import { useState } from "react";
import { Button } from "@/components/Button";
import { Loaded } from "@/components/Loaded";
import { Notice } from "@/components/Notice";
import { OptionTiles } from "@/components/Options";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { useWording } from "@/context/AppearanceContext";
import { useServices } from "@/context/ServicesContext";
import { useFeedback } from "@/hooks/useFeedback";
import { PeopleSearch, usePeopleSearch } from "@/scenes/feedback/parts/PeopleSearch";
import { useSheetAction } from "@/scenes/feedback/parts/useSheetAction";

const MOST_SHOWN = 6;

export function AddTeacherSheet({ courseId, onClose }) {
  const { t } = useWording();
  const { feedback } = useServices();
  const candidates = useFeedback("teacherCandidates", [courseId]);
  const search = usePeopleSearch(candidates.data);
  const [chosenId, setChosenId] = useState(null);
  const options = search.found.slice(0, MOST_SHOWN).map(({ userId, name, username }) => ({ value: userId, label: name, description: username }));
  const chosen = options.find((option) => option.value === chosenId);

  const adding = useSheetAction(onClose, async () => {
    await feedback.addTeacher(courseId, chosen.value);
    return t("teaching.members.wasAdded", { name: chosen.label });
  });

  const choice = (people) =>
    people.length === 0 ? (
      <Notice text={t("teaching.members.noCandidates")} />
    ) : (
      <>
        {people.length > MOST_SHOWN && <PeopleSearch search={search} />}
        {options.length > 0 && <OptionTiles label={t("teaching.members.addTeacher")} options={options} value={chosenId} onChange={setChosenId} />}
        {options.length === 0 && <Text variant="secondary">{t("teaching.nobodyFound")}</Text>}
        {search.found.length > MOST_SHOWN && <Text variant="secondary">{t("teaching.members.moreCandidates")}</Text>}
        {adding.failure && <Notice tone="error" text={adding.failure} />}
        <Button label={t("teaching.members.add")} disabled={!chosen} busy={adding.busy} onPress={adding.run} />
      </>
    );

  return (
    <Sheet title={t("teaching.members.addTeacher")} onClose={onClose}>
      <Text>{t("teaching.members.teacherRights")}</Text>
      <Loaded query={candidates}>{choice}</Loaded>
      <Button kind="outlined" label={t("common.cancel")} onPress={onClose} />
    </Sheet>
  );
}
