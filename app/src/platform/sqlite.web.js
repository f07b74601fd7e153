import { openDatabaseAsync } from "expo-sqlite";

class SecondTabError extends Error {
  name = "SecondTabError";
}

/** Only one tab can open the database. The wait lets a reloading page release its lock. */
function claimForThisTab() {
  return new Promise((resolve, reject) => {
    const holdUntilClosed = () => new Promise(() => resolve());
    navigator.locks.request("database", { signal: AbortSignal.timeout(2000) }, holdUntilClosed).catch(() => reject(new SecondTabError()));
  });
}

export async function openSqlite() {
  await claimForThisTab();
  return openDatabaseAsync("study.db");
}
