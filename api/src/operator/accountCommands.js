import { originsOf } from "../config.js";
import { INVITATION_PATH, RESET_PATH } from "../controllers/auth.js";
import { OperatorError } from "../operatorError.js";
import { username as usernameRule } from "../services/accounts/credentials.js";
import { INVITATION_DAYS, inviteTeacher } from "../services/accounts/invitations.js";
import { issueReset, RESET_HOURS } from "../services/accounts/resetLinks.js";

const linkTo = (config, path, query) => `${originsOf(config)[0]}${path}?${new URLSearchParams(query)}`;

export const inviteTeacherCommand = {
  usage: "invite-teacher",
  description: "print a one-time link with which a teacher creates an account",
  createsDatabase: true,
  async run({ db, config, now }) {
    const code = await inviteTeacher(db, now);
    return [
      `Give this link to one teacher. It works once, within ${INVITATION_DAYS} days:`,
      linkTo(config, INVITATION_PATH, { code }),
      `Or they choose "Create an account" when signing in, and type the code ${code}`,
    ].join("\n");
  },
};

export const resetPasswordCommand = {
  usage: "reset-password <username>",
  description: "print a one-time link with which that user sets a new password",
  async run({ db, config, now, args: [typed] }) {
    const user = await db.user.findUnique({ where: { username: usernameRule.safeParse(typed).data ?? "" } });
    if (!user) throw new OperatorError(`No account has the username "${typed}". find-user searches by name.`);
    const token = await issueReset(db, { userId: user.id, now });
    return `Give this link to ${user.name} (${user.role}) only. It works once, within ${RESET_HOURS} hours:\n${linkTo(config, RESET_PATH, { token })}`;
  },
};

export const findUserCommand = {
  usage: "find-user <text>",
  description: "list the accounts whose name or username holds that text",
  async run({ db, args: [text] }) {
    const users = await db.user.findMany({ select: { username: true, name: true, role: true }, orderBy: { username: "asc" } });
    const found = users.filter(({ username, name }) => `${username} ${name}`.toLowerCase().includes(text.normalize().toLowerCase()));
    return found.map(({ username, name, role }) => [username, role, name].join("\t")).join("\n") || "No account matches.";
  },
};
