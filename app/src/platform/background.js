import { PermissionsAndroid, Platform } from "react-native";
import BackgroundService from "react-native-background-actions";
import { createQueue } from "@/services/queue";

const ANDROID_13 = 33;

// The service lives until `stop()`; the recording itself runs in the app.
const untilStopped = () => new Promise(() => {});

/** Keeps a recording alive behind a locked Android screen. iOS needs nothing: it wakes the app for each reading. */
export function createBackground({ texts }) {
  const enqueue = createQueue();

  async function start() {
    if (Platform.OS !== "android" || BackgroundService.isRunning()) return;
    const { title, body } = texts();
    const notice = { taskTitle: title, taskDesc: body };
    // Before the question below: Android starts no service once the screen is locked.
    await BackgroundService.start(untilStopped, {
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
