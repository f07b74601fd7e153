import { Notice } from "@/components/Notice";
import { useWording } from "@/context/AppearanceContext";

/** Why the last import from `source` was refused, if it was. */
export function ImportFailure({ importer: { failure }, source }) {
  const { t } = useWording();
  if (failure?.source !== source) return null;
  const title = failure.name ? t("compose.import.fileFailed", { name: failure.name }) : t("compose.import.failed");
  return <Notice tone="error" title={title} text={failure.text} />;
}
