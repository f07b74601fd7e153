import { afterEach, beforeEach, expect, jest, test } from "@jest/globals";
import { hashOf } from "../services/accounts/secrets.js";
import { bearer } from "./bearer.js";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** The test answers each look-up, with the tokens that are good at that time. A token's user has the token as id. */
function heldDatabase() {
  const lookUps = [];
  const rowOf = (token) => ({ accessHash: hashOf(token), accessExpiresAt: new Date(1), id: token });
  const runPrepared = (_, [hashes]) =>
    new Promise((resolve, fail) => lookUps.push({ hashes, fail, answer: (...tokens) => resolve(tokens.map(rowOf)) }));
  const signedIn = bearer({ runPrepared, clock: { now: () => new Date(0) } });
  function call(token) {
    const req = { get: () => `Bearer ${token}` };
    return signedIn(req, { set() {} }, () => req.user.id).catch((error) => error.code ?? error.message);
  }
  return { lookUps, call };
}

const aMoment = () => jest.advanceTimersByTimeAsync(5);

test("tokens that arrive during a look-up share the next one, and never its older answer", async () => {
  const { lookUps, call } = heldDatabase();
  const calls = [call("revoked")];
  await aMoment();
  calls.push(call("a"), call("revoked"));
  await aMoment();
  calls.push(call("b"));
  lookUps[0].answer("revoked");
  await aMoment();
  lookUps[1].answer("b", "a");
  expect(await Promise.all(calls)).toEqual(["revoked", "a", "unauthorized", "b"]);
  expect(lookUps.map(({ hashes }) => hashes.length)).toEqual([1, 3]);
});

test("a look-up that hangs or fails holds up no later one, and its failure is no 401", async () => {
  const { lookUps, call } = heldDatabase();
  const first = call("a");
  await aMoment();
  const second = call("b");
  await jest.advanceTimersByTimeAsync(200);
  lookUps[1].answer("b");
  expect(await second).toBe("b");
  lookUps[0].fail(new Error("The connection broke."));
  expect(await first).toBe("The connection broke.");
});
