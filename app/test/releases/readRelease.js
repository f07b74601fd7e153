import { readFileSync } from "node:fs";
import { samplesOfMinute, unpackMinute } from "@els/core/samples/packedMinute";
import { readPackedMinutes } from "@/database/minutes";
import { TOKENS_KEY } from "@/services/auth/tokens";
import { createRecording } from "@/services/recorder/createRecording";
import { createSimulatedBluetooth } from "@/services/ring/simulator/simulatedBluetooth";
import { createSettings } from "@/services/settings";
import { createSync } from "@/services/sync/createSync";
import { createFakeClock } from "@test/fakeClock";
import { openNodeSqlite } from "@test/nodeSqlite";
import { createMemoryKeychain, startTestPhone } from "@test/testPhone";

const NO_SERVER = { url: "https://study.invalid", fetch: () => Promise.reject(new TypeError("Network request failed")) };

/** Launches the services on a copy of the database at `path`, at the time `now`, signed in as `userId` and without a server. */
export async function launchOn(path, { now, userId }) {
  const keychain = createMemoryKeychain();
  await keychain.write(TOKENS_KEY, { userId, accessToken: "access", refreshToken: "refresh", expiresAt: now + 60_000 });
  const phone = await startTestPhone(NO_SERVER, { sqlite: openNodeSqlite(readFileSync(path)), clock: createFakeClock(now), keychain });
  phone.settings = await createSettings(phone);
  const bluetooth = createSimulatedBluetooth({ clock: phone.clock.outside });
  const background = { start: async () => {}, stop: async () => {} };
  Object.assign(phone, await createRecording({ ...phone, bluetooth, background, lastAccountId: phone.account.lastAccountId }));
  phone.study = await createSync(phone);
  await phone.study.idle();
  return phone;
}

const mapAsync = (list, read) => Promise.all(list.map(read));

async function readRecordings({ db, journal }, date) {
  const day = await journal.day(date);
  const minutes = await db.read((tx) => readPackedMinutes(tx, day));
  const samples = minutes.flatMap(({ startTs, rateHz, data }) => samplesOfMinute(startTs, unpackMinute(data, rateHz)));
  const { hours, ...totals } = day;
  return {
    ...totals,
    hourlyEda: hours.filter(({ meanEda }) => meanEda !== null),
    samples: samples.map(({ ts, edaMicroS, stressLevel }) => `${ts} ${edaMicroS} ${stressLevel}`).join(", "),
  };
}

async function readCourse({ feedback }, course) {
  const { items } = await feedback.thread(course.id);
  const texts = items.filter(({ passageCount }) => passageCount > 0);
  return {
    ...course,
    items,
    passages: await mapAsync(texts, async ({ id }) => (await feedback.passages(course.id, id)).passages),
    readingPlaces: await mapAsync(texts, ({ id }) => feedback.readingPlace(course.id, id)),
    found: (await feedback.search(course.id, "prufung")).hits.map(({ item }) => item.id),
    drafts: await feedback.drafts(course.id),
  };
}

/** Everything that the phone's user can see of `date` and of their courses. */
export async function readEverything(phone, date) {
  const { user } = phone.account.get();
  const { participant, lastSyncAt } = phone.study.get();
  const { lastConnectedAt, ...device } = phone.ring.get().device;
  return {
    user,
    settings: phone.settings.get(),
    device,
    recordings: await readRecordings(phone, date),
    sync: { participant, lastSyncAt, counts: await phone.study.counts(), recommendations: await phone.study.recommendations.cached(user.id) },
    courses: await mapAsync(await phone.feedback.courses(), (course) => readCourse(phone, course)),
  };
}
