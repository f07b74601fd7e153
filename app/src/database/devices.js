export const readPairedDevice = (tx) =>
  tx.first(
    `SELECT id, name, firmware_version AS firmwareVersion, battery_pct AS batteryPct, sampling_rate_hz AS samplingRateHz,
       paired_at AS pairedAt, last_connected_at AS lastConnectedAt
     FROM devices`,
  );

export const deletePairedDevice = (tx) => tx.run("DELETE FROM devices");

/** One ring is paired at a time. */
export async function savePairedDevice(tx, { id, name, firmwareVersion, batteryPct, samplingRateHz, pairedAt, lastConnectedAt }) {
  await deletePairedDevice(tx);
  await tx.run(
    "INSERT INTO devices (id, name, firmware_version, battery_pct, sampling_rate_hz, paired_at, last_connected_at) VALUES (?, ?, ?, ?, ?, ?, ?)",
    [id, name, firmwareVersion, batteryPct, samplingRateHz, pairedAt, lastConnectedAt],
  );
}
