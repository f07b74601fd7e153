import { InfoRow, RowGroup } from "@/components/Rows";
import { Text } from "@/components/Text";
import { useWording } from "@/context/AppearanceContext";
import { useServices } from "@/context/ServicesContext";

const SECTIONS = {
  purpose: "school-outline",
  recorded: "pulse",
  stored: "lock-outline",
  ring: "circle-double",
  withdraw: "undo-variant",
  contact: "email-outline",
};

export function ConsentText() {
  const { t } = useWording();
  const { studyContact } = useServices().environment;
  return (
    <RowGroup>
      {Object.entries(SECTIONS).map(([name, icon]) => (
        <InfoRow key={name} icon={icon} title={t(`consent.sections.${name}.title`)}>
          <Text>{t(`consent.sections.${name}.text`)}</Text>
          {name === "contact" && studyContact ? (
            <Text selectable variant="strong">
              {studyContact}
            </Text>
          ) : null}
        </InfoRow>
      ))}
    </RowGroup>
  );
}
