import fc from "fast-check";
import { spokenForms, withNameReplaced } from "./spokenNames";

const said = (text, speaker = null) => ({ id: text, speaker, text });

function withUsualChoices(passages, name, replacement = "X") {
  const forms = spokenForms(passages, name).flatMap(({ form, likely }) => (likely ? [form] : []));
  return withNameReplaced(passages, { name, replacement, forms });
}

test.each([
  ["Test Übel", "Danke, Test Übel. Frau Übel und Test?", "Danke, X. Frau X und X?"],
  ["Test Übel", "Tests Frage, nicht Testen, Attest oder Übelkeit", "X Frage, nicht Testen, Attest oder Übelkeit"],
  ["Übel, Test (Gast)", "Test Übel ist unser Gast", "X ist unser Gast"],
  ["Dr. Will von Test", "Dr. Test will von hier", "Dr. X will von hier"],
  ["Test Übel", "thanks test übel", "thanks X"],
  ["Student 2", "Student 2 and 2 more, Student 23", "X and 2 more, X 23"],
  ["测试", "谢谢测试的问题", "谢谢X的问题"],
  ["T. (a+b)*", "ask T. (a+b)* now", "ask X now"],
])("%s in “%s”", (name, text, expected) => {
  expect(withUsualChoices([said(text, name)], name)).toEqual([{ id: text, speaker: "X", text: expected }]);
});

test("a part that another speaker shares is offered, but not chosen", () => {
  const passages = [said("Demo Alpha, then Demo Beta. Alpha?", "Demo Beta"), said("Here.", "Demo Alpha")];
  expect(spokenForms(passages, "Demo Alpha").map(({ form, count, likely }) => [form, count, likely])).toEqual([
    ["Demo Alpha", 1, true],
    ["Alpha", 1, true],
    ["Demo", 1, false],
  ]);
  expect(withUsualChoices(passages, "Demo Alpha", "$& 1").map(({ speaker, text }) => [speaker, text])).toEqual([
    ["Demo Beta", "$& 1, then Demo Beta. $& 1?"],
    ["$& 1", "Here."],
  ]);
});

test("any name is replaced where it stands alone, and no other passage changes", () => {
  const names = fc.string({ unit: "grapheme", minLength: 1 }).filter((name) => name === name.trim() && !/[§¶]/.test(name));
  const property = fc.property(names, (name) => {
    const passages = [said(`§${name}§`, name), said("§§")];
    const [mention, other] = withUsualChoices(passages, name, "¶");
    expect([mention.speaker, mention.text]).toEqual(["¶", "§¶§"]);
    expect(other).toBe(passages[1]);
  });
  fc.assert(property, { seed: 4 });
});
