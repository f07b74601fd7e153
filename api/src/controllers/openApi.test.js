import { routes } from "@els/core/api/routes";
import { expect, test } from "@jest/globals";
import { Validator } from "@seriousme/openapi-schema-validator";
import { startTestApi } from "../../test/testApi.js";

test("the server's OpenAPI document is valid and describes every route", async () => {
  const api = await startTestApi();
  const { text } = await api.http.get("/openapi.json");
  await api.close();
  const document = JSON.parse(text);
  expect(await new Validator().validate(JSON.parse(text))).toEqual({ valid: true });

  const operations = Object.values(document.paths).flatMap(Object.values);
  expect(operations.map(({ operationId }) => operationId).sort()).toEqual(Object.keys(routes).sort());
  const { oneOf } = document.paths["/courses/{courseId}/items"].post.requestBody.content["application/json"].schema;
  const transcript = oneOf.find(({ properties }) => properties.kind.const === "transcript");
  expect(transcript.properties).toMatchObject({ body: { maxLength: 10_000 }, passages: { maxItems: 10_000 } });
});
