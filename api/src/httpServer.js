import { once } from "node:events";
import { createServer } from "node:http";
import { OperatorError } from "./operatorError.js";

const SHUTDOWN_MS = 20_000;

export async function listen({ host, port }) {
  // Longer than a proxy keeps its connections, or it would reuse one just as we close it.
  const server = createServer({ keepAliveTimeout: 125_000 });
  try {
    await once(server.listen({ host, port, backlog: 2048 }), "listening");
  } catch (error) {
    throw new OperatorError(error.code === "EADDRINUSE" ? `Port ${port} is in use. Set PORT to another one.` : `Cannot listen: ${error.message}`);
  }
  return server;
}

/** Takes no new connections and lets open requests finish, up to a deadline. */
export async function drain(server) {
  // A connection that goes idle after close() would stay open.
  const closer = setInterval(() => server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => server.closeAllConnections(), SHUTDOWN_MS);
  await new Promise((resolve) => server.close(resolve));
  clearInterval(closer);
  clearTimeout(deadline);
}
