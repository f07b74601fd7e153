// One clock minute of one session, as the phone stores it and the server receives it.
//
// Unpacked, it is three arrays of equal length: `offsets` (ms into the minute, rising), `edas` (0.0001 µS) and `levels` (stress).
// Packed, each sample is a LEB128 number: zigzag(eda − previous eda) × 2 + flag. The flag says that a second number follows,
// skipped slots × 128 + level. Without it the sample fills the next slot and keeps the level. Eda and level start at 0.
import { EDA_UNITS_PER_MICRO_S, MAX_EDA_MICRO_S, MAX_STRESS, MIN_EDA_MICRO_S, MINUTE_MS, SAMPLING_RATES, slotMs } from "./limits.js";

const MIN_EDA = Math.round(MIN_EDA_MICRO_S * EDA_UNITS_PER_MICRO_S);
const MAX_EDA = MAX_EDA_MICRO_S * EDA_UNITS_PER_MICRO_S;
const MAX_SAMPLE_BYTES = 7;
const LAST_SHIFT = 21;

export const MAX_PACKED_MINUTE_BYTES = 60 * Math.max(...SAMPLING_RATES) * MAX_SAMPLE_BYTES;

export class InvalidMinuteError extends Error {
  name = "InvalidMinuteError";
  code = "invalid-minute";
}

export const emptyMinute = () => ({ offsets: [], edas: [], levels: [] });

function slotWidth(rateHz) {
  if (!SAMPLING_RATES.includes(rateHz)) throw new InvalidMinuteError(`The sampling rate must be one of ${SAMPLING_RATES.join(", ")} Hz.`);
  return slotMs(rateHz);
}

function writeNumber(bytes, start, number) {
  let at = start;
  let rest = number;
  for (; rest > 127; rest >>>= 7) bytes[at++] = (rest & 127) | 128;
  bytes[at] = rest;
  return at + 1;
}

export function packMinute({ offsets, edas, levels }, rateHz) {
  const width = slotWidth(rateHz);
  const bytes = new Uint8Array(offsets.length * MAX_SAMPLE_BYTES);
  let length = 0;
  let nextOffset = 0;
  let eda = 0;
  let level = 0;
  for (let index = 0; index < offsets.length; index++) {
    const skipped = (offsets[index] - nextOffset) / width;
    const step = edas[index] - eda;
    const flag = skipped !== 0 || levels[index] !== level ? 1 : 0;
    nextOffset = offsets[index] + width;
    eda = edas[index];
    level = levels[index];
    length = writeNumber(bytes, length, (((step << 1) ^ (step >> 31)) << 1) | flag);
    if (flag) length = writeNumber(bytes, length, skipped * 128 + level);
  }
  return bytes.slice(0, length);
}

/** Fills the columns from their start, and returns the number of samples. It checks everything, so it is also the server's validation. */
function unpackInto({ offsets, edas, levels }, bytes, rateHz) {
  const width = slotWidth(rateHz);
  const { length } = bytes;
  if (length === 0) throw new InvalidMinuteError("A minute holds no sample.");
  // Local copies, and no call per number: without a JIT, either would double the time.
  const minEda = MIN_EDA;
  const maxEda = MAX_EDA;
  const minuteMs = MINUTE_MS;
  let count = 0;
  let offset = 0;
  let eda = 0;
  let level = 0;
  let flagged = false;
  for (let at = 0; at < length;) {
    let byte = bytes[at++];
    let number = byte & 127;
    for (let shift = 7; byte > 127; shift += 7) {
      if (at === length || shift > LAST_SHIFT) throw new InvalidMinuteError(`Sample ${count + 1} is cut off or too long.`);
      byte = bytes[at++];
      number |= (byte & 127) << shift;
    }
    if (flagged) {
      flagged = false;
      offset += (number >> 7) * width;
      level = number & 127;
      if (level > MAX_STRESS) throw new InvalidMinuteError(`Sample ${count + 1} has a stress level above ${MAX_STRESS}.`);
    } else {
      eda += number & 2 ? ~(number >> 2) : number >> 2;
      if (eda < minEda || eda > maxEda) throw new InvalidMinuteError(`Sample ${count + 1} is outside ${MIN_EDA_MICRO_S}–${MAX_EDA_MICRO_S} µS.`);
      if (number & 1) {
        flagged = true;
        continue;
      }
    }
    if (offset >= minuteMs) throw new InvalidMinuteError(`Sample ${count + 1} lies past the end of its minute.`);
    offsets[count] = offset;
    edas[count] = eda;
    levels[count++] = level;
    offset += width;
  }
  if (flagged) throw new InvalidMinuteError(`Sample ${count + 1} is cut off or too long.`);
  return count;
}

/** Throws InvalidMinuteError. */
export function unpackMinute(bytes, rateHz) {
  const minute = emptyMinute();
  unpackInto(minute, bytes, rateHz);
  return minute;
}

const scratch = emptyMinute();

/** Checks a packed minute like `unpackMinute`, but allocates no columns. The sums are of the stored units. */
export function totalsOfPacked(bytes, rateHz) {
  const count = unpackInto(scratch, bytes, rateHz);
  const { edas, levels } = scratch;
  let edaSum = 0;
  let stressSum = 0;
  for (let index = 0; index < count; index++) {
    edaSum += edas[index];
    stressSum += levels[index];
  }
  return { count, edaSum, stressSum };
}

/** Joins two unpacked parts of a minute. Where both have a slot, `first` wins. */
export function mergeMinutes(first, second) {
  const merged = emptyMinute();
  for (let a = 0, b = 0; a < first.offsets.length || b < second.offsets.length;) {
    const offsetA = first.offsets[a] ?? Infinity;
    const offsetB = second.offsets[b] ?? Infinity;
    const [source, index] = offsetA <= offsetB ? [first, a] : [second, b];
    merged.offsets.push(source.offsets[index]);
    merged.edas.push(source.edas[index]);
    merged.levels.push(source.levels[index]);
    if (offsetA <= offsetB) a++;
    if (offsetB <= offsetA) b++;
  }
  return merged;
}

/** The specification's Sample objects of an unpacked minute that starts at `startTs`. */
export const samplesOfMinute = (startTs, { offsets, edas, levels }) =>
  offsets.map((offset, index) => ({ ts: startTs + offset, edaMicroS: edas[index] / EDA_UNITS_PER_MICRO_S, stressLevel: levels[index] }));
