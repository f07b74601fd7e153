import { ERROR_STATUS } from "@els/core/api/errors";
import { TRANSLATIONS } from "./translations";

test("every refusal of the server has a text", () => {
  expect(Object.keys(ERROR_STATUS).filter((code) => !TRANSLATIONS.en.errors[code])).toEqual([]);
});
