import ipaddr from "ipaddr.js";
import { MINUTE } from "../../clock.js";
import { spend, waitMs } from "../bucket.js";
import { limitGuesses } from "./guessLimit.js";

export const PAUSE_MS = 2000;

/** One IPv6 device can use a whole /64. */
function networkOf(address) {
  if (!ipaddr.isValid(address)) return "unknown";
  const ip = ipaddr.process(address);
  return ip.kind() === "ipv6" ? ip.parts.slice(0, 4).join(":") : ip.toString();
}

/**
 * A hall shares its address with whoever guesses from it. So wrong guesses don't close an address: they make everyone there wait
 * a moment for each answer, right or wrong. Only a flood of over 100 a second is refused.
 */
function guessFromNetwork({ db, clock }, network, limits, guess) {
  const now = clock.now();
  const flood = { key: ["flood", network], burst: 1000, refillMs: 10 };
  const suspicion = { key: ["network", network], burst: 20, refillMs: MINUTE };
  return limitGuesses(db, { limits: [...limits, flood], now }, async () => {
    if ((await waitMs(db, suspicion, now)) > 0) await clock.sleep(PAUSE_MS);
    const result = await guess();
    if (!result) await spend(db, suspicion, now);
    return result;
  });
}

/** One guesser uses up only the first limit, so the account's owner still gets in from elsewhere. A new password starts afresh. */
export function guessPassword(context, { address, username, passwordHash }, guess) {
  const network = networkOf(address);
  const limits = [
    { key: ["password", username, passwordHash, network], burst: 8, refillMs: 5 * MINUTE },
    { key: ["password", username, passwordHash], burst: 40, refillMs: 2 * MINUTE },
  ];
  return guessFromNetwork(context, network, limits, guess);
}

export function guessCode(context, { address, username }, guess) {
  const network = networkOf(address);
  return guessFromNetwork(context, network, [{ key: ["code", username, network], burst: 10, refillMs: MINUTE }], guess);
}
