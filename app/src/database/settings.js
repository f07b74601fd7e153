export async function readSettings(tx) {
  const rows = await tx.all("SELECT name, json FROM settings");
  return Object.fromEntries(rows.map(({ name, json }) => [name, JSON.parse(json)]));
}

export async function writeSettings(tx, values) {
  for (const [name, value] of Object.entries(values)) {
    await tx.run("INSERT OR REPLACE INTO settings (name, json) VALUES (?, ?)", [name, JSON.stringify(value)]);
  }
}
