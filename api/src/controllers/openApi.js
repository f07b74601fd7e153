import { openApiDocument } from "@els/core/api/openApi";
import { routes } from "@els/core/api/routes";

let document;

export function serveOpenApi(_req, res) {
  document ??= JSON.stringify(openApiDocument(routes));
  res.type("json").send(document);
}
