import { useState } from "react";
import { Button } from "@/components/Button";
import { Icon } from "@/components/Icon";
import { OptionTiles } from "@/components/Options";
import { Sheet } from "@/components/Sheet";
import { Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useWording } from "@/context/AppearanceContext";
import { audienceOf } from "@/entities/itemRules";
import { AUDIENCE_ICONS } from "./itemWords";

/** Says who will see a comment, and offers the other `choices`. */
export function Audience({ value, choices, onChange, role, ancestors }) {
  const { t } = useWording();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const { circle, student } = audienceOf(value, role, ancestors);
  const line = (
    <>
      <Icon name={AUDIENCE_ICONS[value]} size={18} />
      <Text variant="label" color="primary">
        {t(`feedback.audience.${circle}`, { name: student?.authorName ?? t("feedback.audience.itsAuthor") })}
      </Text>
    </>
  );
  if (choices.length === 1)
    return (
      <Row style={{ minHeight: 32, paddingVertical: 4 }} gap={6}>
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
        style={{ flexDirection: "row", alignItems: "center", alignSelf: "flex-start", maxWidth: "100%", gap: 6, paddingVertical: 4 }}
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
