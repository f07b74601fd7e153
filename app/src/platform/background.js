import { PermissionsAndroid, Platform } from "react-native";
import BackgroundService from "react-native-background-actions";
import { createQueue } from "@/services/queue";

const ANDROID_13 = 33;
const START_TIMEOUT_MS = 10_000;

/** Resolves once the service runs. Android ends an app that stops its service any earlier. */
function startService(options) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error("The background service didn't start.")), START_TIMEOUT_MS);
    // The task only has to last until `stop()`. The recording itself runs in the app.
    const task = () =>
      new Promise(() => {
        clearTimeout(timer);
        resolve();
      });
    BackgroundService.start(task, options).catch(reject);
  });
}

/** Keeps a recording alive behind a locked Android screen. iOS needs nothing: it wakes the app for each reading. */
export function createBackground({ texts }) {
  const enqueue = createQueue();

  async function start() {
    if (Platform.OS !== "android" || BackgroundService.isRunning()) return;
    const { title, body } = texts();
    const notice = { taskTitle: title, taskDesc: body };
    // Before the question below: Android starts no service once the screen is locked.
    await startService({
      ...notice,
      taskName: "recording",
      taskIcon: { name: "ic_launcher", type: "mipmap" },
      foregroundServiceType: ["connectedDevice"],
    });
    if (Platform.Version < ANDROID_13) return;
    // A refusal only hides the notification.
    const answer = await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS);
    if (answer === PermissionsAndroid.RESULTS.GRANTED) await BackgroundService.updateNotification(notice);
  }

  async function stop() {
    if (BackgroundService.isRunning()) await BackgroundService.stop();
  }

  return { start: () => enqueue(start), stop: () => enqueue(stop) };
}
