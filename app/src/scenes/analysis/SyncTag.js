import { Tag } from "@/components/Tag";
import { useWording } from "@/context/AppearanceContext";

const LOOKS = {
  local: { icon: "cellphone" },
  queued: { icon: "cloud-upload-outline", tone: "info" },
  synced: { icon: "cloud-check-outline", tone: "success" },
  failed: { icon: "cloud-alert-outline", tone: "error" },
};

export function SyncTag({ state, style }) {
  const { t } = useWording();
  return <Tag label={t(`study.states.${state}`)} style={style} {...LOOKS[state]} />;
}
