import { isAbsolute, relative } from "node:path";
import { OperatorError } from "../operatorError.js";
import { writeNewFolder } from "./newFolder.js";

export const backupCommand = {
  usage: "backup <folder>",
  description: "copy the embedded database to a new folder, which can serve as a DATA_DIR",
  async run({ database, config, args: [typed], resolvePath }) {
    if (config.databaseUrl) throw new OperatorError('Back up PostgreSQL with its own tool: pg_dump --format=custom --file=FILE "$DATABASE_URL"');
    const folder = resolvePath(typed);
    const fromData = relative(config.dataDir, folder);
    if (!fromData.startsWith("..") && !isAbsolute(fromData)) throw new OperatorError(`Choose a folder outside ${config.dataDir}.`);
    await writeNewFolder(folder, () => database.copyTo(folder));
    return `Backed up to ${folder}`;
  },
};
