import { useWording } from "@/context/AppearanceContext";
import { useOffline } from "@/hooks/useFeedback";
import { Notice } from "./Notice";

/** The offline banner. While the server answers it is nothing. */
export function OfflineNotice({ text }) {
  const { t } = useWording();
  return useOffline() ? <Notice tone="warning" icon="cloud-off-outline" text={text ?? t("feedback.offline")} /> : null;
}
