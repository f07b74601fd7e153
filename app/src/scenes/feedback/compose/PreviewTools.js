import { summarisePassages } from "@els/core/feedback/preview";
import { useMemo, useState } from "react";
import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { Row, Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { TextField } from "@/components/TextField";
import { useWording } from "@/context/AppearanceContext";
import { useProblemText } from "@/scenes/feedback/parts/useProblemText";
import { NameSheet } from "./NameSheet";

/** The head of the preview: what was imported, and the tools that work on all of it. */
export function PreviewTools({ passages, finder, problem, onChange, onLayout }) {
  const { t, format } = useWording();
  const textOf = useProblemText();
  const [renaming, setRenaming] = useState(false);
  const { passageCount, durationMs } = useMemo(() => summarisePassages(passages), [passages]);
  const length = durationMs === null ? t("compose.preview.untimed") : format.duration(durationMs / 60_000);

  return (
    <Stack gap={8} onLayout={onLayout}>
      <Text variant="section">{t("compose.preview.heading")}</Text>
      <Text variant="strong">{`${t("reader.passages", { count: passageCount })} · ${length}`}</Text>
      <Text variant="secondary">{t("compose.preview.advice")}</Text>
      {problem && <Notice tone="error" text={textOf(problem)} />}
      <Row wrap>
        <Button compact kind="outlined" icon="account-edit-outline" label={t("compose.name.action")} onPress={() => setRenaming(true)} />
        <Button compact kind="text" tone="error" label={t("compose.preview.removeAll")} onPress={() => onChange("cleared", [])} />
      </Row>
      <TextField
        label={t("compose.preview.find")}
        returnKeyType="search"
        autoCorrect={false}
        value={finder.query}
        hint={finder.terms.length ? t("compose.preview.found", { count: finder.found.length }) : undefined}
        onChangeText={finder.setQuery}
      />
      {renaming && <NameSheet passages={passages} onReplace={(next) => onChange("renamed", next)} onClose={() => setRenaming(false)} />}
    </Stack>
  );
}
