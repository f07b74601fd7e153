/** An error's message may quote the query or the input that caused it, so only its kind and its place are kept. */
function describe(error) {
  const codes = [error?.code, error?.meta?.driverAdapterError?.cause?.originalCode].filter(Boolean);
  const lines = String(error?.stack).replace(error?.message, "").split("\n");
  return [[error?.name, ...codes].join(" "), ...lines.filter((line) => line.startsWith("    at "))].join("\n");
}

export function createLog(write = (line) => process.stderr.write(`${line}\n`)) {
  const info = (line) => write(`${new Date().toISOString()} ${line}`);
  return { info, failure: (what, error) => info(`${what} failed: ${describe(error)}`) };
}
