import { Tag } from "@/components/Tag";
import { useWording } from "@/context/AppearanceContext";
import { useSettings } from "@/hooks/useStore";

const LOOKS = {
  local: { icon: "cellphone" },
  queued: { icon: "cloud-upload-outline", tone: "info" },
  synced: { icon: "cloud-check-outline", tone: "success" },
  failed: { icon: "cloud-alert-outline", tone: "error" },
};

/** With sync off everything new is local, which needs no label on each row. */
export function SyncTag({ state, style }) {
  const { t } = useWording();
  const { syncEnabled } = useSettings();
  if (state === "local" && !syncEnabled) return null;
  return <Tag label={t(`study.states.${state}`)} style={style} {...LOOKS[state]} />;
}
