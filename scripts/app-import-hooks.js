// Resolves imports as Metro does: "@/" is app/src, and ".js" may be left off.
const APP = new URL("../app/", import.meta.url).href;

export async function resolve(specifier, context, next) {
  const target = specifier.startsWith("@/") ? `${APP}src/${specifier.slice(2)}` : specifier.replace(/^@test\//, `${APP}test/`);
  try {
    return await next(target, context);
  } catch (error) {
    if (!["ERR_MODULE_NOT_FOUND", "ERR_UNSUPPORTED_DIR_IMPORT"].includes(error.code)) throw error;
    return next(`${target}.js`, context).catch(() => Promise.reject(error));
  }
}

export function load(url, context, next) {
  const isAppCode = url.startsWith(APP) && url.endsWith(".js") && !url.includes("/node_modules/");
  return next(url, isAppCode ? { ...context, format: "module" } : context);
}
