import { resolve } from "node:path";
import { findUserCommand, inviteTeacherCommand, resetPasswordCommand } from "./accountCommands.js";
import { backupCommand } from "./backupCommand.js";
import { createStudyCommand, exportStudyCommand, listStudiesCommand } from "./studyCommands.js";

/**
 * The operator's commands: `{ usage, description, options?, createsDatabase?, run }`. `options` maps commander's flags to their
 * descriptions. `run({ db, config, now, args, options, resolvePath })` returns what to print, or throws OperatorError. It may run
 * in the server's process, so it prints nothing itself, and passes typed paths through `resolvePath`.
 */
export const COMMANDS = [
  inviteTeacherCommand,
  resetPasswordCommand,
  findUserCommand,
  createStudyCommand,
  listStudiesCommand,
  exportStudyCommand,
  backupCommand,
];

export function runCommand({ usage, args, options, cwd }, { database, clock, config }) {
  const { run } = COMMANDS.find((command) => command.usage === usage);
  return run({ database, db: database.db, config, now: clock.now(), args, options, resolvePath: (path) => resolve(cwd, path) });
}
