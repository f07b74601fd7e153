import { useState } from "react";
import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { InfoRow, RowGroup } from "@/components/Rows";
import { Text } from "@/components/Text";
import { useWording } from "@/context/AppearanceContext";
import { useServices } from "@/context/ServicesContext";

export function ExportResult({ status, progress, outputs }) {
  const { t } = useWording();
  const { exporter } = useServices();
  const [shareFailed, setShareFailed] = useState(false);

  if (status === "idle") return null;
  if (status === "running") return <Text center>{t("export.progress", { percent: Math.floor(100 * progress) })}</Text>;
  if (status === "failed") return <Notice tone="error" text={t("export.failed")} />;
  if (outputs.length === 0) return <Notice text={t("export.empty")} />;

  function share(output) {
    setShareFailed(false);
    exporter.share(output).catch(() => setShareFailed(true));
  }

  return (
    <>
      {shareFailed ? <Notice tone="error" text={t("export.shareFailed")} /> : <Notice text={t("export.ready")} />}
      <RowGroup>
        {outputs.map((output) => (
          <InfoRow key={output.file.name} title={output.file.name} description={t("export.rows", { rows: output.rows })}>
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
