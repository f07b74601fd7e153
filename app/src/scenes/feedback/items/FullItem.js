import { useNavigation } from "@react-navigation/native";
import { Button } from "@/components/Button";
import { useWording } from "@/context/AppearanceContext";
import { EarlierTexts } from "./EarlierTexts";
import { ItemCard } from "./ItemCard";
import { Receipt } from "./Receipt";
import { useCourseRole } from "./useCourseRole";

/** An item's card with its whole text and what belongs to its kind: the ways to the reader and the roster, or a receipt. */
export function FullItem({ item, ...card }) {
  const { t } = useWording();
  const navigation = useNavigation();
  const role = useCourseRole(item.courseId);
  const goTo = (name) => () => navigation.push(name, { courseId: item.courseId, itemId: item.id });
  const isSubmission = item.kind === "submission";
  if (item.deleted) return <ItemCard item={item} {...card} />;

  const hasRoster = item.kind === "assignment" && role === "teacher" && item.unsent !== "create";
  const hasReceipt = isSubmission && item.delivery !== "failed";
  const hasPassages = item.passageCount > 0;
  const wasEdited = isSubmission && item.revision > 1;
  const lead = hasRoster ? (
    <Button icon="account-check-outline" label={t("feedback.item.roster")} onPress={goTo("Roster")} />
  ) : (
    hasReceipt && <Receipt item={item} />
  );

  return (
    <ItemCard item={item} lead={lead} {...card}>
      {(hasPassages || wasEdited) && (
        <>
          {hasPassages && (
            <Button kind={isSubmission ? "outlined" : "filled"} icon="book-open-outline" label={t("feedback.item.read")} onPress={goTo("Reader")} />
          )}
          {wasEdited && <EarlierTexts item={item} />}
        </>
      )}
    </ItemCard>
  );
}
