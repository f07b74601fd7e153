import { ACTIVITIES, PLACES } from "@els/core/mood/schema";
import { SAMPLING_RATES } from "@els/core/samples/limits";

const TIME = "ISO 8601 in UTC with milliseconds, by the phone's clock";
const IF_SHARED = "Empty if the participant did not sync context";
const participant = ["text", "Pseudonym. It holds within this study only"];
const sessionId = ["text", "Names a session together with participant"];
const note = [
  "text",
  `Free text, which may name people. ${IF_SHARED} or wrote none. A leading apostrophe is not part of it: ` +
    "it keeps a note such as =1, NA or 007 from being read as a formula, a missing value or a number",
];
const recordedMinutes = ["number", "Samples divided by the sampling rate, in minutes. Gaps do not count"];

/** Each file of the researcher's export, with its columns in order as `[type, description]`. */
export const CODEBOOK = {
  "samples.csv": {
    participant,
    session_id: sessionId,
    ts_iso: ["datetime", `Start of the sample's slot of 1 / sampling_rate_hz seconds. ${TIME}. A slot without a reading has no row`],
    eda_us: ["number", "Skin conductance in microsiemens: the mean of the ring's readings in the slot"],
    stress: [
      "integer",
      "0 to 100: the mean conductance of the last 30 s, scaled between the participant's 5th and 95th percentiles of the previous 7 days, " +
        "or between 0.1 and 20 microsiemens until 10 minutes were recorded. Not comparable between participants",
    ],
  },
  "sessions.csv": {
    participant,
    session_id: sessionId,
    started_at: ["datetime", TIME],
    ended_at: ["datetime", `${TIME}. Empty if the session was still running at its last upload`],
    time_zone: ["text", "The phone's time zone at the start"],
    sampling_rate_hz: ["integer", `Samples a second: ${SAMPLING_RATES.join(", ")}`],
    samples: ["integer", "The session's rows in samples.csv"],
    recorded_minutes: recordedMinutes,
    simulated: ["boolean", "TRUE for the demo's simulated ring. A real server accepts no such session"],
    note,
  },
  "mood.csv": {
    participant,
    session_id: ["text", "The session that the entry belongs to. Empty if there is none, or if it was not synced"],
    ts_iso: ["datetime", `${TIME}. The participant can back-date it by up to 24 hours`],
    valence: ["integer", "1 (very unpleasant) to 5 (very pleasant)"],
    arousal: ["integer", "1 (very calm) to 5 (very activated)"],
    activity: ["text", `One of ${ACTIVITIES.join(", ")}. ${IF_SHARED}`],
    place: ["text", `One of ${PLACES.join(", ")}. ${IF_SHARED}`],
    note,
  },
  "days.csv": {
    participant,
    date: ["date", "Local day in the session's time zone, or in UTC if that is no IANA name. A day without samples has no row"],
    recorded_minutes: recordedMinutes,
  },
};

export const CODEBOOK_HEADER = ["file", "column", "type", "description"];

export const codebookRows = () =>
  Object.entries(CODEBOOK).flatMap(([file, columns]) => Object.entries(columns).map(([column, entry]) => [file, column, ...entry]));
