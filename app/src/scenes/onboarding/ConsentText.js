import { InfoRow, RowGroup } from "@/components/Rows";
import { Text } from "@/components/Text";
import { useWording } from "@/context/AppearanceContext";

const SECTIONS = { purpose: "school-outline", recorded: "pulse", stored: "lock-outline", ring: "ring", withdraw: "undo-variant" };

export function ConsentText() {
  const { t } = useWording();
  return (
    <RowGroup>
      {Object.entries(SECTIONS).map(([name, icon]) => (
        <InfoRow key={name} icon={icon} title={t(`consent.sections.${name}.title`)}>
          <Text>{t(`consent.sections.${name}.text`)}</Text>
        </InfoRow>
      ))}
    </RowGroup>
  );
}
