import { openNodeSqlite } from "@test/nodeSqlite";
import { createConnection } from "./connection";
import { migrate, NewerDatabaseError } from "./migrations";

const createNotes = (tx) => tx.exec("CREATE TABLE notes (text TEXT)");
const addNote = (tx) => tx.run("INSERT INTO notes VALUES ('a')");

async function open() {
  const db = createConnection(openNodeSqlite());
  await migrate(db, [createNotes]);
  return db;
}

test("a failed write leaves nothing, announces nothing and doesn't block the next", async () => {
  const db = await open();
  const changed = jest.fn();
  db.onChange(changed);
  const failing = db.write(["failed"], async (tx) => {
    await addNote(tx);
    throw new Error("no room");
  });
  const seenMeanwhile = db.all("SELECT * FROM notes");
  await expect(failing).rejects.toThrow("no room");
  await db.write(["notes"], addNote);

  expect(await seenMeanwhile).toEqual([]);
  expect(await db.all("SELECT * FROM notes")).toEqual([{ text: "a" }]);
  expect(changed.mock.calls).toEqual([[["notes"]]]);
});

test("each migration runs once, and a failing one leaves the earlier format", async () => {
  const db = await open();
  await expect(migrate(db, [createNotes, addNote, createNotes])).rejects.toMatchObject({ code: "SQLITE_ERROR" });
  await migrate(db, [createNotes, addNote]);

  expect(await db.first("PRAGMA user_version")).toEqual({ user_version: 2 });
  expect(await db.all("SELECT * FROM notes")).toHaveLength(1);
});

test("a database from a later release is refused untouched", async () => {
  await expect(migrate(await open(), [])).rejects.toThrow(NewerDatabaseError);
});
