import { FEEDBACK_SCHEMA } from "./schema/feedback";
import { RECORDING_SCHEMA } from "./schema/recording";
import { SETTINGS_SCHEMA } from "./schema/settings";
import { SYNC_SCHEMA } from "./schema/sync";

/** Entry n takes a database from `user_version` n to n + 1. A released entry never changes. */
export const MIGRATIONS = [
  (tx) => tx.exec([SETTINGS_SCHEMA, RECORDING_SCHEMA, SYNC_SCHEMA, FEEDBACK_SCHEMA].join("\n")),
  // The stress range adds up the hours itself, and no longer keeps their sum under the hour -1.
  (tx) => tx.exec("DELETE FROM histogram_pages WHERE hour_ts = -1; CREATE INDEX histogram_totals ON histogram_pages (page, hour_ts, recorded_ms)"),
];

export class NewerDatabaseError extends Error {
  name = "NewerDatabaseError";
}

export async function migrate(db, migrations = MIGRATIONS) {
  const { user_version: stored } = await db.first("PRAGMA user_version");
  if (stored > migrations.length) throw new NewerDatabaseError(`The database has format ${stored}; this release reads up to ${migrations.length}.`);
  for (let version = stored; version < migrations.length; version++) {
    await db.write([], async (tx) => {
      await migrations[version](tx);
      await tx.exec(`PRAGMA user_version = ${version + 1}`);
    });
  }
}
