import { existsSync } from "node:fs";
import { OperatorError } from "../operatorError.js";

/** Runs `write`, which makes `folder`. Nothing is overwritten, and a missing permission or a full disk is told without a stack. */
export async function writeNewFolder(folder, write) {
  if (existsSync(folder)) throw new OperatorError(`${folder} exists already. Name a new folder.`);
  try {
    return await write();
  } catch (error) {
    throw error.syscall ? new OperatorError(`Cannot write to ${folder}: ${error.message}`) : error;
  }
}
