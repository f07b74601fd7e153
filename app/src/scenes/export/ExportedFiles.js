import { useCallback, useEffect } from "react";
import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { InfoRow, RowGroup } from "@/components/Rows";
import { useWording } from "@/context/AppearanceContext";
import { usePrompts } from "@/context/PromptContext";
import { useServices } from "@/context/ServicesContext";

/** The share sheet takes one file. It opens by itself for an only file; of several, the user picks each in turn. */
export function ExportedFiles({ outputs }) {
  const { t, format } = useWording();
  const { notify } = usePrompts();
  const { exporter } = useServices();
  const failure = t("export.shareFailed");
  const share = useCallback((output) => exporter.share(output).catch(() => notify(failure)), [exporter, notify, failure]);
  useEffect(() => {
    if (outputs.length === 1) share(outputs[0]);
  }, [outputs, share]);

  return (
    <>
      <Notice tone="success" text={t("export.ready", { count: outputs.length })} />
      <RowGroup>
        {outputs.map((output) => (
          <InfoRow
            key={output.file.name}
            title={output.table ? t(`export.tables.${output.table}`) : t("export.allTables")}
            description={`${output.file.name}\n${t("export.rows", { rows: format.number(output.rows) })}`}
          >
            <Button
              compact
              icon="share-variant"
              label={t("export.share")}
              aria-label={`${t("export.share")}: ${output.file.name}`}
              onPress={() => share(output)}
            />
          </InfoRow>
        ))}
      </RowGroup>
    </>
  );
}
