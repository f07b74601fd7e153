// Writes a phone's database as this release leaves it, and beside it what this release reads from it.
// Run it once for each release, as docs/testing.md shows. The files of earlier releases never change.
import { readFileSync, writeFileSync } from "node:fs";
import { MINUTE_MS } from "@els/core/samples/limits";
import { DEMO_STUDY_CODE } from "@els/core/sync/studyCode";
import { writeRecommendations } from "@/database/recommendations";
import { dateOf } from "@/entities/calendar";
import { createFakeClock } from "@test/fakeClock";
import { refusing } from "@test/faultyLine";
import { storeSession } from "@test/storedSessions";
import { startSyncingPhone } from "@test/syncingPhone";
import { startTestPhone } from "@test/testPhone";
import { startServerProcess } from "../../../api/test/serverProcess.cjs";
import { launchOn, readEverything } from "./readRelease";

const START = Date.parse("2027-01-12T09:00:00Z");
const passagesOf = (...texts) => texts.map((text, index) => ({ id: `p${index}`, startMs: index * 30_000, endMs: index * 30_000 + 29_000, text }));

async function addRecordings(phone, userId) {
  const microS = (seconds) => (seconds > 100 && seconds < 130 ? null : seconds > 650 ? 9 : 3 + seconds / 1000);
  const { id } = await storeSession(phone.db, { startedAt: START - 60 * MINUTE_MS, minutes: 12, microS, ownerId: userId });
  await phone.journal.setSessionNote(id, "Synced, with a gap and a peak");
  await phone.journal.saveMood({ ts: START - 55 * MINUTE_MS, valence: 4, arousal: 2, activity: "exam", place: "home", note: "Prüfung 😰" });
  await phone.switch({ syncEnabled: true, syncContext: true, language: "de", theme: "dark", onboardedAt: START });
  // The server's rules need weeks of data.
  const advice = { id: "example", createdAt: new Date(START).toISOString(), text: "Advice", basedOnFrom: "2027-01-01", basedOnTo: "2027-01-11" };
  await phone.db.write([], (tx) => writeRecommendations(tx, userId, [advice]));
}

async function addCourse(server, phone, teacherUser) {
  const teacher = await startTestPhone(server, { user: teacherUser, clock: phone.clock });
  const { id, joinCode } = await teacher.feedback.createCourse("Test course");
  const assignment = await teacher.feedback.post(id, { kind: "assignment", title: "Sheet 1", body: "Explain.", dueAt: "2027-01-19T12:00:00Z" });
  const passages = passagesOf("Heute geht es um Prüfungsangst.", "Die Varianz misst die Streuung.");
  const lecture = await teacher.feedback.post(id, { kind: "transcript", title: "Lecture 1", lectureDate: "2027-01-12", passages });
  await teacher.sync();

  const { feedback } = phone;
  await feedback.joinCourse(joinCode);
  await phone.sync();
  await feedback.passages(id, lecture);
  await feedback.saveReadingPlace(id, lecture, { passageId: "p1", shiftMs: 30_000 });
  const question = await feedback.post(id, { kind: "comment", parentId: lecture, passage: passages[1], visibility: "anonymous", body: "Why?" });
  await phone.sync();
  await feedback.markRead(id);
  phone.line.disturb(/^POST \/courses\/.*\/items$/, refusing(400, "invalid_request"), 1);
  await feedback.post(id, { kind: "comment", body: "A post that failed" });
  await phone.sync();

  phone.setOnline(false);
  await feedback.post(id, { kind: "submission", parentId: assignment, body: "Work that waits", passages: passagesOf("Its attachment") });
  await feedback.edit(id, question, { body: "An edit that waits" });
  await feedback.saveDraft(id, "comment", { body: "A draft", visibility: "course", route: ["CourseThread", { courseId: id }] });
}

const { version } = JSON.parse(readFileSync(new URL("../../../package.json", import.meta.url)));
const pathOf = (extension) => new URL(`${version}.${extension}`, import.meta.url);
const server = await startServerProcess({ demo: true, now: START });
try {
  const user = await server.createUser();
  const phone = await startSyncingPhone(server, { user, code: DEMO_STUDY_CODE, clock: createFakeClock(START) });
  await addRecordings(phone, user.id);
  await addCourse(server, phone, await server.createUser({ role: "teacher" }));
  // A recording that is not synced, and that the update cuts short.
  await phone.startRecording();
  await phone.clock.advance(8000);
  await phone.logMood();
  await phone.idle();
  phone.kill();
  phone.sqlite.raw.exec("VACUUM");
  writeFileSync(pathOf("db"), phone.sqlite.raw.serialize(), { flag: "wx" });

  const launch = { now: phone.clock.now() + MINUTE_MS, userId: user.id, date: dateOf(START) };
  const contents = await readEverything(await launchOn(pathOf("db"), launch), launch.date);
  writeFileSync(pathOf("json"), JSON.stringify({ launch, contents }));
} finally {
  await server.stop();
}
