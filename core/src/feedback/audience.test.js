import { expect, test } from "@jest/globals";
import { visibilityOf } from "./audience.js";

const item = (visibility, mine = false) => ({ visibility, mine });

test.each([
  ["student", "course", [], "course"],
  ["student", "course", [item("anonymous")], "course"],
  ["student", "course", [item("course"), item("anonymous", true)], "anonymous"],
  ["student", "teachers", [item("anonymous", true)], "teachers"],
  ["student", "anonymous", [item("teachers")], "teachers"],
  ["teacher", "course", [item("teachers")], "teachers"],
  ["teacher", "anonymous", [], "teachers"],
])("a %s who asks for %s below %j gets %s", (role, visibility, ancestors, expected) => {
  expect(visibilityOf({ kind: "comment", visibility }, role, ancestors)).toBe(expected);
});
