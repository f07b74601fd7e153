export async function readLastSignIn(tx) {
  const row = await tx.first("SELECT user_json, signed_in FROM last_sign_in");
  return row && { user: JSON.parse(row.user_json), signedIn: row.signed_in === 1 };
}

export const writeLastSignIn = (tx, { user, signedIn }) =>
  tx.run("INSERT OR REPLACE INTO last_sign_in (id, user_json, signed_in) VALUES (1, ?, ?)", [JSON.stringify(user), signedIn]);
