// Only one process can open the embedded database, so while the server runs, the operator's commands run inside it. They reach it
// on a loopback port of their own, with a key that only those who can read the data folder know.
import { once } from "node:events";
import { readFileSync, rmSync, writeFileSync } from "node:fs";
import { request } from "node:http";
import { join } from "node:path";
import { json } from "node:stream/consumers";
import { drain, listen } from "../httpServer.js";
import { OperatorError } from "../operatorError.js";
import { hashOf, newSecret } from "../services/accounts/secrets.js";

const HOST = "127.0.0.1";
const addressFile = (dataDir) => join(dataDir, "operator.json");

/** Answers orders with `run(order)`. Returns the function that closes the channel. */
export async function openChannel(dataDir, run) {
  const key = newSecret();
  const server = await listen({ host: HOST, port: 0 });
  server.on("request", async (req, res) => {
    if (hashOf(req.headers.authorization ?? "") !== hashOf(key)) return res.writeHead(403).end();
    const reply = await json(req)
      .then(run)
      .then(
        (output) => ({ output }),
        (error) => ({ error: error instanceof OperatorError ? error.message : error.stack }),
      );
    res.end(JSON.stringify(reply));
  });
  writeFileSync(addressFile(dataDir), JSON.stringify({ port: server.address().port, key }), { mode: 0o600 });
  return () => {
    rmSync(addressFile(dataDir), { force: true });
    return drain(server);
  };
}

/** Has the server on this folder run an order. Returns `{ output }`, or null if none is listening. */
export async function sendOrder(dataDir, order) {
  let response;
  try {
    const { port, key } = JSON.parse(readFileSync(addressFile(dataDir), "utf8"));
    // Not fetch, which gives up after five minutes: an export may take longer.
    const call = request({ host: HOST, port, method: "POST", headers: { authorization: key }, agent: false });
    [response] = await once(call.end(JSON.stringify(order)), "response");
  } catch (error) {
    if (["ENOENT", "ECONNREFUSED"].includes(error.code) || error instanceof SyntaxError) return null;
    throw error;
  }
  if (response.statusCode !== 200) return null;
  const reply = await json(response);
  if (reply.error) throw new OperatorError(reply.error);
  return reply;
}
