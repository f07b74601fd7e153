import { z } from "zod";
import { ERROR_STATUS } from "./errors.js";
import { CLIENT_ID, OAUTH_PATHS } from "./oauth.js";
import { refusal, success } from "./route.js";

function jsonSchema(schema, io) {
  const { $schema, ...described } = z.toJSONSchema(schema, { io, unrepresentable: "any" });
  return described;
}

const json = (schema) => ({ "application/json": { schema } });

function parametersOf(schema, place) {
  if (!schema) return [];
  const { properties, required = [] } = jsonSchema(schema, "input");
  return Object.entries(properties).map(([name, property]) => ({ name, in: place, required: required.includes(name), schema: property }));
}

const operationOf = (route) => ({
  operationId: route.name,
  summary: route.summary,
  tags: [route.area],
  security: route.signedIn ? [{ signIn: [] }] : [],
  parameters: [...parametersOf(route.params, "path"), ...parametersOf(route.query, "query")],
  requestBody: route.body && { required: true, content: json(jsonSchema(route.body, "input")) },
  responses: {
    200: { description: "Done", content: json(jsonSchema(success(route.reply ?? z.null()), "output")) },
    default: { description: "Refused", content: json({ $ref: "#/components/schemas/Refusal" }) },
  },
});

const signIn = {
  type: "oauth2",
  description: `Code with PKCE (S256) for the public client "${CLIENT_ID}". POST ${OAUTH_PATHS.revoke} signs out.`,
  flows: {
    authorizationCode: { authorizationUrl: OAUTH_PATHS.authorize, tokenUrl: OAUTH_PATHS.token, refreshUrl: OAUTH_PATHS.refresh, scopes: {} },
  },
};

/** The OpenAPI 3.1 document of a route table. */
export function openApiDocument(routes) {
  const paths = {};
  for (const route of Object.values(routes)) {
    const path = route.path.replace(/:(\w+)/g, "{$1}");
    paths[path] = { ...paths[path], [route.method.toLowerCase()]: operationOf(route) };
  }
  return {
    openapi: "3.1.0",
    info: { title: "Emotion Learning Study API", version: "1.0.0" },
    paths,
    components: {
      securitySchemes: { signIn },
      schemas: { Refusal: jsonSchema(refusal.extend({ code: z.enum(Object.keys(ERROR_STATUS)) }), "output") },
    },
  };
}
