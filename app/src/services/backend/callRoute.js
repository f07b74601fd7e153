import { pathOf } from "@els/core/api/route";
import { routes } from "@els/core/api/routes";

/** One request to a route of the table. Only a reply in that route's own shape counts, so a Wi-Fi portal's 200 doesn't. */
export function callRoute(transport, name, { accessToken, params, query, body, signals, timeoutMs }) {
  const route = routes[name];
  const headers = { Accept: "application/json", Authorization: `Bearer ${accessToken}`, ...(body && { "Content-Type": "application/json" }) };
  return transport.request(
    { method: route.method, path: pathOf(route, { params, query }), headers, body: body && JSON.stringify(body), signals, timeoutMs },
    ({ status, json }) => (status < 300 && json?.ok === true ? route.reply.safeParse(json.data).data : undefined),
  );
}
