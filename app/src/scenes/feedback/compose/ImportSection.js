import { useState } from "react";
import { Button } from "@/components/Button";
import { Loaded } from "@/components/Loaded";
import { Notice } from "@/components/Notice";
import { Sheet } from "@/components/Sheet";
import { Row, Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { TextField } from "@/components/TextField";
import { useWording } from "@/context/AppearanceContext";
import { ImportFailure } from "./ImportFailure";

const GROWING = { flexGrow: 1 };

/** What is pasted here is part of the draft until it is imported. */
function PasteSheet({ composition, importer, onClose }) {
  const { t } = useWording();
  const take = async () => (await importer.fromField("pasted")) && onClose();
  return (
    <Sheet title={t("compose.import.paste")} onClose={onClose}>
      <TextField
        autoFocus
        multiline
        autoCorrect={false}
        spellCheck={false}
        label={t("compose.import.pasted")}
        value={composition.fields.pasted}
        style={{ height: 180 }}
        onChangeText={(pasted) => composition.change({ pasted })}
      />
      <ImportFailure importer={importer} source="pasted" />
      <Button label={t("compose.import.take")} busy={Boolean(importer.busy)} disabled={Boolean(importer.busy)} onPress={take} />
      <Button kind="outlined" label={t("common.close")} onPress={onClose} />
    </Sheet>
  );
}

/** `passages` is undefined while `query` hasn't brought those of the edited item. */
export function ImportSection({ kind, composition, importer, passages, query }) {
  const { t } = useWording();
  const [pasting, setPasting] = useState(false);
  const look = { kind: "outlined", style: GROWING, disabled: Boolean(importer.busy) };
  const reading = importer.busy === "file";

  if (!passages) {
    const retry = { label: t("common.retry"), onPress: query.refetch };
    return query.isPending ? <Loaded query={query} /> : <Notice text={t("compose.import.notHere")} action={retry} />;
  }
  return (
    <Stack gap={8}>
      <Text variant="section">{t(`compose.import.heading.${kind}`)}</Text>
      <Text variant="secondary">{t(passages.length ? "compose.import.replaces" : "compose.import.formats")}</Text>
      <Row wrap>
        <Button
          {...look}
          icon="file-upload-outline"
          busy={reading}
          label={t(`compose.import.${reading ? "reading" : "file"}`)}
          onPress={importer.fromFile}
        />
        <Button {...look} icon="content-paste" label={t("compose.import.paste")} onPress={() => setPasting(true)} />
      </Row>
      <ImportFailure importer={importer} source="file" />
      {pasting && <PasteSheet composition={composition} importer={importer} onClose={() => setPasting(false)} />}
    </Stack>
  );
}
