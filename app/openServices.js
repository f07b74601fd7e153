import { openDatabase } from "@/database/openDatabase";
import { wordingFor } from "@/i18n/wording";
import { createBackground } from "@/platform/background";
import { createBluetooth } from "@/platform/bluetooth";
import { createDemo } from "@/platform/demo";
import { environment } from "@/platform/environment";
import * as files from "@/platform/files";
import { foreground } from "@/platform/foreground";
import { network } from "@/platform/network";
import { askToSignIn } from "@/platform/signIn";
import { openSqlite } from "@/platform/sqlite";
import { tokenStorage } from "@/platform/tokenStorage";
import { systemClock as clock } from "@/services/clock";
import { createExporter } from "@/services/export/createExporter";
import { openFeedback } from "@/services/feedback/openFeedback";
import { createLocalData } from "@/services/localData";
import { createRecording } from "@/services/recorder/createRecording";
import { createSettings } from "@/services/settings";
import { createSync } from "@/services/sync/createSync";

/** Hands the platform's parts to the services. Screens reach the result through `useServices()`. */
export async function openServices() {
  const db = await openDatabase(await openSqlite());
  const settings = await createSettings({ db, clock });
  const reach = { baseUrl: environment.backendUrl, fetch, network, foreground, tokenStorage, askToSignIn };
  const { account, backend, feedback } = await openFeedback({ db, clock, ...reach });

  const exporter = createExporter({ db, files, pause: () => new Promise((resolve) => setTimeout(resolve, 0)) });

  const bluetooth = createBluetooth({ clock });
  const background = createBackground({ texts: () => wordingFor(settings.get().language).t("live.notification") });
  const recording = await createRecording({ db, clock, settings, bluetooth, background, lastAccountId: account.lastAccountId });
  // The user may come back from the system's settings with Bluetooth allowed.
  foreground.subscribe(({ active }) => active && recording.ring.refreshRadio());
  const sync = await createSync({ db, clock, settings, account, backend, feedback, network, foreground, recorder: recording.recorder });

  const clearFiles = () => {
    exporter.cancel();
    files.clearFiles();
  };
  const localData = createLocalData({ db, settings, account, feedback, sync, eraseRecordings: recording.eraseRecordings, clearFiles });
  const demo = createDemo({ db, clock, bluetooth });
  return { environment, db, clock, settings, network, foreground, account, backend, feedback, sync, exporter, localData, ...recording, ...demo };
}
