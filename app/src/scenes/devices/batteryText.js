export const batteryText = (t, { batteryPct }) => t("devices.battery", { level: batteryPct === null ? "–" : `${batteryPct} %` });
