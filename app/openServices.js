import { openDatabase } from "@/database/openDatabase";
import { environment } from "@/platform/environment";
import { openSqlite } from "@/platform/sqlite";
import { systemClock as clock } from "@/services/clock";
import { createSettings } from "@/services/settings";

/** Hands the platform's parts to the services. Screens reach the result through `useServices()`. */
export async function openServices() {
  const db = await openDatabase(await openSqlite());
  const settings = await createSettings({ db, clock });
  return { environment, db, clock, settings };
}
