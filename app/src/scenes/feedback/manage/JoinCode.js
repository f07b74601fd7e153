import { useWindowDimensions } from "react-native";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useWording } from "@/context/AppearanceContext";
import { usePrompts } from "@/context/PromptContext";
import { useServices } from "@/context/ServicesContext";
import { useAction } from "@/hooks/useAction";
import { COLUMN } from "@/theme/sizes";

const SHARING_A_ROW = { compact: true, kind: "outlined", style: { flexGrow: 1 } };

export function JoinCode({ course: { id, joinCode } }) {
  const { t } = useWording();
  const { confirm } = usePrompts();
  const { feedback } = useServices();
  // As large as the column allows, for the back row of a hall.
  const fontSize = Math.floor(Math.min(useWindowDimensions().width, COLUMN.maxWidth) / 9);

  const asked = (act) =>
    confirm({ title: t(`teaching.code.${act}Title`), body: t(`teaching.code.${act}Body`), confirmLabel: t(`teaching.code.${act}`) });
  const [renew, renewing] = useAction(async () => (!joinCode || (await asked("renew"))) && feedback.renewJoinCode(id), "errors");
  const [close, closing] = useAction(async () => (await asked("close")) && feedback.closeJoinCode(id), "errors");

  return (
    <Card>
      <Text variant="section">{t("teaching.code.heading")}</Text>
      {joinCode ? (
        <>
          <Text selectable center variant="figure" allowFontScaling={false} style={{ fontSize, lineHeight: fontSize * 1.3, letterSpacing: 1 }}>
            {joinCode}
          </Text>
          <Text variant="secondary">{t("teaching.code.use")}</Text>
          <Row wrap>
            <Button {...SHARING_A_ROW} icon="refresh" label={t("teaching.code.renew")} busy={renewing} onPress={renew} />
            <Button {...SHARING_A_ROW} icon="lock-outline" label={t("teaching.code.close")} busy={closing} onPress={close} />
          </Row>
        </>
      ) : (
        <>
          <Text>{t("teaching.code.closed")}</Text>
          <Button icon="lock-open-outline" label={t("teaching.code.reopen")} busy={renewing} onPress={renew} />
        </>
      )}
    </Card>
  );
}
