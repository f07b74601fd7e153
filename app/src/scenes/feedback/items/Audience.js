import { useState } from "react";
import { Button } from "@/components/Button";
import { Icon } from "@/components/Icon";
import { OptionTiles } from "@/components/Options";
import { Sheet } from "@/components/Sheet";
import { Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useWording } from "@/context/AppearanceContext";
import { AUDIENCE_ICONS } from "./itemWords";

/** Who will see a comment below `ancestors`. Under a private or hidden item that is its student, whatever was chosen. */
function describe(visibility, { role, ancestors }, t) {
  const closed = ancestors.filter((item) => item.visibility === "teachers" || item.hidden);
  const inherits = closed.length > 0 && (visibility !== "teachers" || ancestors[0].visibility === "teachers");
  if (role === "student") return t(`feedback.audience.${inherits || visibility === "teachers" ? "youAndTeachers" : visibility}`);
  if (!inherits) return t(`feedback.audience.${visibility}`);
  const student = closed.find((item) => item.authorRole !== "teacher");
  return student
    ? t("feedback.audience.studentAndTeachers", { name: student.authorName ?? t("feedback.audience.itsAuthor") })
    : t("feedback.audience.teachers");
}

/** Says who will see a comment, and offers the other `choices`. */
export function Audience({ value, choices, onChange, ...place }) {
  const { t } = useWording();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const line = (
    <>
      <Icon name={AUDIENCE_ICONS[value]} size={18} />
      <Text variant="label" color="primary">
        {describe(value, place, t)}
      </Text>
    </>
  );
  if (choices.length === 1)
    return (
      <Row style={{ minHeight: 32 }} gap={6}>
        {line}
      </Row>
    );

  const options = choices.map((choice) => ({
    value: choice,
    icon: AUDIENCE_ICONS[choice],
    label: t(`feedback.audience.choices.${choice}`),
    description: choice === "anonymous" ? t("feedback.audience.anonymousHint") : undefined,
  }));
  function choose(choice) {
    onChange(choice);
    close();
  }

  return (
    <>
      <Touchable
        aria-haspopup="dialog"
        onPress={() => setOpen(true)}
        style={{ flexDirection: "row", alignItems: "center", alignSelf: "flex-start", maxWidth: "100%", gap: 6 }}
      >
        {line}
        <Icon name="chevron-down" size={18} />
      </Touchable>
      {open && (
        <Sheet title={t("feedback.audience.question")} onClose={close}>
          <OptionTiles label={t("feedback.audience.question")} options={options} value={value} onChange={choose} />
          <Button kind="text" label={t("common.close")} onPress={close} />
        </Sheet>
      )}
    </>
  );
}
