import { resolve } from "node:path";
import { findUserCommand, inviteTeacherCommand, resetPasswordCommand } from "./accountCommands.js";
import { backupCommand } from "./backupCommand.js";
import { closeStudyCodeCommand, createStudyCommand, exportStudyCommand, listStudiesCommand, renewStudyCodeCommand } from "./studyCommands.js";

/**
 * The operator's commands: `{ usage, description, createsDatabase?, run }`. `run({ database, db, config, now, args, resolvePath })`
 * returns what to print, or throws OperatorError. It may run in the server's process, so it prints nothing itself, and passes typed
 * paths through `resolvePath`.
 */
export const COMMANDS = [
  inviteTeacherCommand,
  resetPasswordCommand,
  findUserCommand,
  createStudyCommand,
  listStudiesCommand,
  closeStudyCodeCommand,
  renewStudyCodeCommand,
  exportStudyCommand,
  backupCommand,
];

export function runCommand({ usage, args, cwd }, { database, clock, config }) {
  const { run } = COMMANDS.find((command) => command.usage === usage);
  return run({ database, db: database.db, config, now: clock.now(), args, resolvePath: (path) => resolve(cwd, path) });
}
