import { openDatabase } from "@/database/openDatabase";
import { environment } from "@/platform/environment";
import { foreground } from "@/platform/foreground";
import { network } from "@/platform/network";
import { askToSignIn } from "@/platform/signIn";
import { openSqlite } from "@/platform/sqlite";
import { tokenStorage } from "@/platform/tokenStorage";
import { systemClock as clock } from "@/services/clock";
import { openFeedback } from "@/services/feedback/openFeedback";
import { createSettings } from "@/services/settings";

/** Hands the platform's parts to the services. Screens reach the result through `useServices()`. */
export async function openServices() {
  const db = await openDatabase(await openSqlite());
  const settings = await createSettings({ db, clock });
  const reach = { baseUrl: environment.backendUrl, fetch, network, foreground, tokenStorage, askToSignIn };
  const { account, backend, feedback } = await openFeedback({ db, clock, ...reach });
  return { environment, db, clock, settings, network, foreground, account, backend, feedback };
}
