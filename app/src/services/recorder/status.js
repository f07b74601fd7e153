/** What Live tells the user, from the ring's state and whether readings arrive. */
export function statusOf({ link, wear, calibrating }, isFlowing) {
  if (link === "disconnected") return "no-ring";
  if (link !== "connected") return link;
  if (isFlowing) return "live";
  if (wear === "off-finger" || wear === "charging") return wear;
  return calibrating || wear === "starting" ? "calibrating" : "waiting";
}
