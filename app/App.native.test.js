// The whole app with the phone's own files, once as iOS and once as Android, before the real server. Each test goes on where the last ended.
import { phone } from "@test/phone/nativeModules";
import { DEMO_STUDY_CODE } from "@els/core/sync/studyCode";
import { act, fireEvent, renderAsync, screen, waitFor } from "@testing-library/react-native/pure";
import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { openAuthSessionAsync } from "expo-web-browser";
import { AccessibilityInfo, DeviceEventEmitter, Linking } from "react-native";
import { answer, goBack, labelled, openTab, press, see, t, type, visited } from "@test/phone/user";
import { withRealServer } from "@test/realServer";

jest.setTimeout(240_000);

const server = withRealServer({ demo: true });
// React Navigation still looks for the first. The second comes from the made-up layout.
const LIBRARY_NOTICE = /^InteractionManager has been deprecated|^LegendList bootstrap initial scroll/;
const complaints = [];
const STUDY_CONTACT = "Test study team, study@example.org";

beforeAll(async () => {
  for (const level of ["warn", "error"]) jest.spyOn(console, level).mockImplementation((...words) => complaints.push(words.join(" ")));
  process.env.EXPO_PUBLIC_BACKEND_URL = server.url;
  process.env.EXPO_PUBLIC_STUDY_CONTACT = STUDY_CONTACT;
  const App = require("./App").default;
  await renderAsync(<App />);
});

afterEach(() => expect(complaints.splice(0).filter((text) => !LIBRARY_NOTICE.test(text))).toEqual([]));

afterAll(async () => {
  await screen.unmountAsync();
  phone.switchOff();
});

async function signIn(demoAccount) {
  openAuthSessionAsync.mockImplementationOnce(async (url) => {
    const headers = { "Content-Type": "application/x-www-form-urlencoded" };
    const reply = await fetch(url, { method: "POST", headers, body: new URLSearchParams({ demoAccount }) });
    return { type: "success", url: reply.headers.get("Location") };
  });
  await press("account.signIn");
}

async function sharedText() {
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri] = shareAsync.mock.lastCall;
  shareAsync.mockClear();
  return new TextDecoder().decode(await new File(uri).bytes());
}

test("onboarding leads to Devices, and Android's Back goes one step back", async () => {
  await press("common.next");
  await see("onboarding.questions.theme");
  if (phone.android) {
    act(() => DeviceEventEmitter.emit("hardwareBackPress"));
    await see("onboarding.questions.language");
    await press("common.next");
  }
  await press("common.next");
  await see(new RegExp(STUDY_CONTACT));
  await press("consent.agree");
  await press("onboarding.allowBluetooth");
  await see("devices.scan");
});

test("with Bluetooth off, a banner opens the system's settings", async () => {
  phone.simulator.setBluetoothOn(false);
  await press("devices.openSettings");
  if (phone.android) expect(Linking.sendIntent).toHaveBeenCalledWith("android.settings.BLUETOOTH_SETTINGS", undefined);
  else expect(Linking.openSettings).toHaveBeenCalled();
  phone.simulator.setBluetoothOn(true);
  await waitFor(() => expect(screen.queryAllByText(t("devices.openSettings")).length).toBe(0));
});

test("a ring is paired, and a recording with a mood entry outlasts a dropped connection", async () => {
  await press("devices.scan");
  await press(/Nuanic Demo/);
  await press("devices.toLive");
  await press("live.start");
  await see("live.stop");
  await waitFor(() => expect(phone.serviceRuns).toBe(phone.android));
  await press("mood.log");

  const slider = await labelled("mood.valence.question");
  fireEvent(slider, "accessibilityAction", { preventDefault() {}, nativeEvent: { actionName: "increment" } });
  await press("mood.activityNames.lecture", "radio");
  await press("common.save");
  await see("mood.errors.place");
  const announced = AccessibilityInfo.announceForAccessibilityWithOptions;
  if (!phone.android) await waitFor(() => expect(announced).toHaveBeenCalledWith(t("mood.errors.place"), { queue: true }));
  await press("mood.placeNames.campus", "radio");
  await press("common.save");
  await see("mood.saved");

  phone.simulator.drop();
  await waitFor(() => expect(phone.simulator.ring.subscribers()).toBe(1));
  await labelled(/\d µS/);
  await see(/^Recording for (?!0:0[01])/);
  await press("live.stop");
  await see("live.start");
  await waitFor(() => expect(phone.serviceRuns).toBe(false));
});

test("Analysis shows the session, and Export shares its samples", async () => {
  await openTab("Analysis");
  await see("analysis.byHour");
  await press(new RegExp(t("analysis.meanStress")));
  await press("common.delete");
  await answer("common.cancel");
  await goBack();
  await press("analysis.addMood");
  await see("mood.note");
  await goBack();
  await press("analysis.week.name", "radio");
  await press("export.title");
  await press("export.start");
  await press(/samples_.*csv/);
  expect(await sharedText()).toMatch(/^ts_iso,session_id,eda_us,stress\r\n20\d\d-/);
  await goBack();
});

test("a student signs in and joins the study", async () => {
  await openTab("Settings");
  await press("consent.title");
  await see(new RegExp(STUDY_CONTACT));
  await goBack();
  await press("account.title");
  await signIn("demo-student-1");
  await see("account.signOut");
  expect(phone.keychain.has("tokens")).toBe(true);
  await goBack();
  await press("study.title");
  await type("study.code", DEMO_STUDY_CODE);
  await press("study.join");
  await see("study.changeCode");
  await press("study.switches.syncEnabled.title", "switch");
  await goBack();
  await press("study.deletion.title");
  await goBack();
});

test("a student reads a lecture, asks at a passage and corrects the question", async () => {
  await openTab("Feedback");
  await press("recommendations.title");
  await goBack();
  await press(/Introduction to Statistics/);
  await press("courses.thread.filters.transcript", "radio");
  await press("feedback.item.readShort");
  await labelled("reader.place");
  await press(new RegExp(t("reader.comment", { place: "" })));
  await type("feedback.composer.comment", "Why is that so?");
  await press("feedback.composer.send");
  await see("feedback.delivery.sent");
  await press("feedback.menu.open");
  await press("common.edit");
  await type("feedback.composer.edit", "Why is that?");
  await press("common.save");
  await see(/^Why is that\?/);
  await goBack();
  await goBack();
  await press("courses.search.open");
  await see("courses.search.prompt");
  await goBack();
  await goBack();
});

test("a teacher imports a transcript, manages the course and shares a roster", async () => {
  await openTab("Settings");
  await press("account.title");
  await press("account.signOut");
  await answer("account.signOut");
  await signIn("demo-teacher");
  await see("account.signOut");
  await goBack();
  await openTab("Feedback");
  await press(/Introduction to Statistics/);

  const picked = new File(Paths.cache, "picked.vtt");
  picked.create({ intermediates: true });
  picked.write("\ufeffWEBVTT\n\n00:01.000 --> 00:04.000\nGrüße aus der Vorlesung.");
  getDocumentAsync.mockResolvedValue({ assets: [{ name: "lecture.vtt", uri: picked.uri }] });
  await press("courses.new");
  await press("courses.newTranscript");
  await press("compose.import.file");
  await see(/Grüße aus der Vorlesung/);
  await goBack();

  for (const entry of ["courses.manage", "courses.questions"]) {
    await press("courses.menu");
    await press(entry);
    await goBack();
  }
  await press("courses.thread.filters.assignment", "radio");
  await press(/Mean or median/);
  await press("feedback.item.roster");
  await press("teaching.exportCsv");
  expect(await sharedText()).toContain("Demo Student 1");
  await press(/^Demo Student 1/);
  await see(/Demo Student 1/);
});

test("every screen was shown", () => {
  const { STACK_SCREENS, TABS } = require("@/navigation/screens");
  expect([...Object.keys(STACK_SCREENS), ...TABS.map(({ name }) => name)].filter((name) => !visited.has(name))).toEqual([]);
});
