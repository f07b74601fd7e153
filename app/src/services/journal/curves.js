import { EDA_UNITS_PER_MICRO_S } from "@els/core/samples/limits";
import { unpackMinute } from "@els/core/samples/packedMinute";
import { readMinuteExtremes, readPackedMinutes } from "@/database/minutes";
import { createCurveBuilder } from "@/entities/curve";

// From here on a minute's lowest and highest value give every column a point.
const SUMMARY_COLUMN_MS = 30_000;
const SERIES = { eda: { column: "edas", divisor: EDA_UNITS_PER_MICRO_S }, stress: { column: "levels", divisor: 1 } };

function addSamples(builder, startTs, offsets, values, { from, to }) {
  const { add } = builder;
  const first = from - startTs;
  const end = to - startTs;
  for (let index = 0, { length } = offsets; index < length; index++) {
    const offset = offsets[index];
    if (offset >= first && offset < end) add(startTs + offset, values[index]);
  }
}

function curveOfExtremes(builder, minutes, name, { from, to }, columnMs) {
  let previous = null;
  for (const minute of minutes) {
    const { startTs, sessionId } = minute;
    let joined = previous?.sessionId === sessionId && startTs + minute.firstAt - previous.startTs - previous.lastAt <= columnMs;
    for (const extreme of minute[`${name}MinAt`] <= minute[`${name}MaxAt`] ? ["Min", "Max"] : ["Max", "Min"]) {
      const ts = startTs + minute[`${name}${extreme}At`];
      if (ts < from || ts >= to) continue;
      builder.add(ts, minute[name + extreme], joined);
      joined = true;
    }
    previous = minute;
  }
  return builder.finish();
}

/** One curve for each of `names` ("eda", "stress") over `{ from, to, sessionId? }`. The work is bounded by `columns`, not by the span. */
export async function readCurves(tx, span, columns, names) {
  const builders = names.map((name) => createCurveBuilder({ ...span, columns, divisor: SERIES[name].divisor }));
  const columnMs = (span.to - span.from) / columns;
  // Sessions overlap only after the phone's clock was set back, and then each keeps its own line.
  const bySession = (minutes) => {
    const order = [...new Set(minutes.map(({ sessionId }) => sessionId))];
    return order.length === 1 ? minutes : order.flatMap((id) => minutes.filter(({ sessionId }) => sessionId === id));
  };

  if (columnMs >= SUMMARY_COLUMN_MS) {
    const minutes = bySession(await readMinuteExtremes(tx, span));
    return names.map((name, index) => curveOfExtremes(builders[index], minutes, name, span, columnMs));
  }
  for (const { startTs, rateHz, data } of bySession(await readPackedMinutes(tx, span))) {
    const minute = unpackMinute(data, rateHz);
    names.forEach((name, index) => addSamples(builders[index], startTs, minute.offsets, minute[SERIES[name].column], span));
  }
  return builders.map((builder) => builder.finish());
}
