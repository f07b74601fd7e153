// Everything that is particular to Nuanic rings. docs/ring.md says how sure each fact is. Values are base64, as ble-plx passes them.
import { fromByteArray, toByteArray } from "base64-js";

export const RING_SERVICE = "5491faaf-b0c2-4167-8f3d-bc6b31db69e7";
export const OLD_MOODMETRIC_SERVICE = "dd499b70-e4cd-4988-a923-a7aab7283f8e";

const standardUuid = (short) => `0000${short}-0000-1000-8000-00805f9b34fb`;

/** Each is `[service, characteristic]`. The app touches no other: one of the rest disconnects the battery. */
export const CHARACTERISTICS = {
  eda: [RING_SERVICE, "42dcb71b-1817-43bd-8ea3-7272780a1c9f"],
  clock: [RING_SERVICE, "dc9c31a7-fbd3-467a-8777-10900c423d3b"],
  wear: [RING_SERVICE, "3c180fcc-bfec-4b7c-8e52-1a37f123e449"],
  rate: [RING_SERVICE, "516b0fb6-d861-4619-9dd0-0105e8b85128"],
  mode: [RING_SERVICE, "3cce21a7-e602-4e02-8c52-1e0366c1c846"],
  battery: [standardUuid("180f"), standardUuid("2a19")],
  firmware: [standardUuid("180a"), standardUuid("2a26")],
};

export const MODES = { standby: 0, rawEda: 1 };
export const WEAR_STATES = ["starting", "off-finger", "on-finger", "charging"];
/** The ring's rate for each of ours: the lowest that leaves no slot empty. */
export const RING_RATES = { 1: 3, 2: 4, 5: 8, 10: 16 };
/** How long a change of mode mutes the ring. */
export const CALIBRATION_MS = 60_000;
export const READING_BYTES = 14;

const TWO_32 = 2 ** 32;

/** `{ name, supported }` for a ring's advertisement, and null for any other device. */
export function recognise({ name, localName, serviceUUIDs }) {
  const shown = localName || name || "";
  const offers = (service) => serviceUUIDs?.some((uuid) => uuid.toLowerCase() === service);
  if (offers(RING_SERVICE) || /nuanic/i.test(`${name} ${localName}`)) return { name: shown || "Nuanic", supported: true };
  return offers(OLD_MOODMETRIC_SERVICE) ? { name: shown || "Moodmetric", supported: false } : null;
}

export const bytesOf = (value) => toByteArray(value ?? "");
export const decodeByte = (value) => bytesOf(value)[0] ?? null;
export const encodeByte = (byte) => fromByteArray([byte]);
export const decodeWear = (value) => WEAR_STATES[decodeByte(value)] ?? null;
export const decodeFirmware = (value) => new TextDecoder().decode(bytesOf(value)).replace(/\0/g, "").trim() || null;

export function decodeBattery(value) {
  const percent = decodeByte(value);
  return percent > 100 ? null : percent;
}

export const readTime = (view, at) => view.getUint32(at, true) + view.getUint32(at + 4, true) * TWO_32;

export function writeTime(view, at, ts) {
  view.setUint32(at, ts % TWO_32, true);
  view.setUint32(at + 4, Math.floor(ts / TWO_32), true);
}

export function encodeClock(ts) {
  const bytes = new Uint8Array(8);
  writeTime(new DataView(bytes.buffer), 0, ts);
  return fromByteArray(bytes);
}

/** A packet is u16 boot count, u64 Unix ms and u32 ohms. Returns `{ ts, edaMicroS }`, or null if it holds no reading. */
export function decodeReading(value) {
  const bytes = bytesOf(value);
  if (bytes.length !== READING_BYTES) return null;
  const view = new DataView(bytes.buffer);
  const ohms = view.getUint32(10, true);
  return ohms === 0 ? null : { ts: readTime(view, 2), edaMicroS: 1e6 / ohms };
}
