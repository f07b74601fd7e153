import { PermissionsAndroid, Platform } from "react-native";
import BackgroundService from "react-native-background-actions";
import { createQueue } from "@/entities/queue";

const ANDROID_13 = 33;
const START_TIMEOUT_MS = 10_000;

/** Resolves once the service runs. Android ends an app that stops its service any earlier. */
function startService(options) {
  let timer;
  return new Promise((resolve, reject) => {
    timer = setTimeout(() => reject(new Error("The background service didn't start.")), START_TIMEOUT_MS);
    // The task only has to last until `stop()`. The recording itself runs in the app.
    const task = () => new Promise(() => resolve());
    BackgroundService.start(task, options).catch(reject);
  }).finally(() => clearTimeout(timer));
}

async function askToShow(notice) {
  const answer = await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS);
  if (answer === PermissionsAndroid.RESULTS.GRANTED) await BackgroundService.updateNotification(notice);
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
      // The mark alone: the status bar draws only a shape, and an adaptive icon there crashes Android 8.0.
      taskIcon: { name: "ic_launcher_foreground", type: "mipmap" },
      foregroundServiceType: ["connectedDevice"],
    });
    // A refusal or a failure only hides the notification.
    if (Platform.Version >= ANDROID_13) await askToShow(notice).catch(() => {});
  }

  async function stop() {
    if (BackgroundService.isRunning()) await BackgroundService.stop();
  }

  return {
    start: () => enqueue(start),
    stop: () => enqueue(stop),
    /** The service holds a wake lock and keeps timers running. */
    keepsAwake: () => BackgroundService.isRunning(),
  };
}
