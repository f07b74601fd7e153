import { isUniqueViolation } from "../../database/prisma.js";
import { findAdmission } from "./admissions.js";
import { FormError, parseForm, registrationForm, signInForm } from "./credentials.js";
import { guessCode, guessPassword } from "./guessPolicy.js";

/** The user whom a sign-in form names. Throws FormError. */
export async function checkPassword(context, form, address) {
  const { username, password } = parseForm(signInForm, form);
  const user = await context.db.user.findUnique({ where: { username } });
  const passwordHash = user?.passwordHash;
  const right = await guessPassword(context, { address, username, passwordHash }, () => context.passwords.matches(password, passwordHash));
  if (!right) throw new FormError({ form: "wrongPassword" });
  return user;
}

/** Makes the account that a registration form asks for. Throws FormError. */
export async function register(context, form, address) {
  const { db, clock, passwords } = context;
  const { code, name, username, password } = parseForm(registrationForm, form);
  const admission = await guessCode(context, { address, username }, () => findAdmission(db, code, clock.now()));
  if (!admission) throw new FormError({ code: "codeUnknown" });

  const passwordHash = await passwords.hash(password);
  try {
    return await db.$transaction(async (tx) => {
      const user = await tx.user.create({ data: { username, name, role: admission.role, passwordHash, createdAt: clock.now() } });
      if (!(await admission.admit(tx, user.id))) throw new FormError({ code: "codeUnknown" });
      return user;
    });
  } catch (error) {
    throw isUniqueViolation(error) ? new FormError({ username: "usernameTaken" }) : error;
  }
}
