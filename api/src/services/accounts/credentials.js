import { z } from "zod";

// Each message is the key of a text on the sign-in pages.

export const MIN_PASSWORD_LENGTH = 10;
// bcrypt reads no further.
const MAX_PASSWORD_BYTES = 72;

const text = (message) => z.string({ error: message });

/** Keyboards differ in how they compose an umlaut. */
const typedPassword = text("passwordMissing").normalize("NFKC");

export const username = text("usernameInvalid")
  .normalize("NFKC")
  .trim()
  .toLowerCase()
  .regex(/^[\p{L}\p{M}\p{N}._@+-]{3,64}$/u, "usernameInvalid");

const newPassword = typedPassword
  .min(MIN_PASSWORD_LENGTH, "passwordShort")
  .refine((password) => Buffer.byteLength(password) <= MAX_PASSWORD_BYTES, "passwordLong");

const fullName = text("nameInvalid")
  .normalize("NFC")
  .overwrite((name) => name.replace(/\s+/g, " ").trim())
  .max(80, "nameInvalid")
  .regex(/\p{L}/u, "nameInvalid")
  // Control characters, and those that turn the text after them around.
  .regex(/^[^\p{Cc}\u202a-\u202e\u2066-\u2069]*$/u, "nameInvalid");

export const signInForm = z.object({ username, password: typedPassword.min(1, "passwordMissing") });

const settingPassword = (fields) =>
  z
    .object({ ...fields, username, password: newPassword })
    .refine((form) => form.password.toLowerCase() !== form.username, { path: ["password"], error: "passwordIsUsername" });

export const registrationForm = settingPassword({ code: text("codeMissing").trim().min(1, "codeMissing").max(100, "codeUnknown"), name: fullName });
export const resetForm = settingPassword({});

/** A form that was refused. `problems` maps a field's name, or "form", to the key of a text. */
export class FormError extends Error {
  constructor(problems) {
    super("The form was refused.");
    this.problems = problems;
  }
}

export function parseForm(schema, form) {
  const result = schema.safeParse(form);
  if (result.success) return result.data;
  throw new FormError(Object.fromEntries(result.error.issues.toReversed().map(({ path, message }) => [path[0], message])));
}
