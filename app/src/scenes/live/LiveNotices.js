import { Notice } from "@/components/Notice";
import { useWording } from "@/context/AppearanceContext";
import { useServices } from "@/context/ServicesContext";

const STATUS_LOOKS = {
  connecting: { tone: "info", icon: "bluetooth-connect" },
  reconnecting: { tone: "warning", icon: "bluetooth-connect" },
  calibrating: { tone: "info", icon: "timer-sand" },
  "off-finger": { tone: "warning", icon: "hand-back-right-off-outline" },
  charging: { tone: "warning", icon: "battery-charging-outline" },
  waiting: { tone: "info", icon: "timer-sand" },
};

/** Why there is no current value, if there is none. */
export function StatusNotice({ status }) {
  const { t } = useWording();
  if (!STATUS_LOOKS[status]) return null;
  return <Notice {...STATUS_LOOKS[status]} title={t(`live.status.${status}.title`)} text={t(`live.status.${status}.text`)} />;
}

/** Why a recording ended without the user's Stop. */
export function EndedNotice({ ended }) {
  const { t, format } = useWording();
  const { recorder } = useServices();
  if (!ended) return null;
  return (
    <Notice
      tone={ended.reason === "storage" ? "error" : "warning"}
      title={t("live.endedAt", { time: format.time(ended.at) })}
      text={t(`live.ended.${ended.reason}`)}
      action={{ label: t("live.understood"), onPress: recorder.dismissEnded }}
    />
  );
}
