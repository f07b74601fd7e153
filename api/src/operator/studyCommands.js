import { existsSync } from "node:fs";
import { title as titleRule } from "@els/core/feedback/requests";
import { MAX_TITLE_CHARS } from "@els/core/feedback/limits";
import { formatStudyCode } from "@els/core/sync/studyCode";
import { OperatorError } from "../operatorError.js";
import { exportStudy } from "../services/study/exportStudy.js";
import { createStudy, findStudyByCode, listStudies } from "../services/study/studies.js";

export const createStudyCommand = {
  usage: "create-study <title>",
  description: "create a study, and print the code with which participants register and sync",
  createsDatabase: true,
  async run({ db, now, args: [typed] }) {
    const title = titleRule.safeParse(typed.trim()).data;
    if (!title) throw new OperatorError(`Give the study a title of 1 to ${MAX_TITLE_CHARS} characters. Participants see it.`);
    const { code } = await createStudy(db, { title, now });
    return `Created "${title}". Give this code to its participants:\n${formatStudyCode(code)}`;
  },
};

export const listStudiesCommand = {
  usage: "list-studies",
  description: "list the studies with their codes",
  async run({ db }) {
    const lines = (await listStudies(db)).map(({ code, title, _count: { participants, sessions, moodEntries } }) =>
      [formatStudyCode(code), title, `participants: ${participants}, sessions: ${sessions}, mood entries: ${moodEntries}`].join("\t"),
    );
    return lines.join("\n") || "There is no study yet. create-study makes one.";
  },
};

export const exportStudyCommand = {
  usage: "export-study <code> <folder>",
  description: "write a study's data as CSV files under pseudonyms, with a codebook, to a new folder",
  async run({ db, args: [code, typed], resolvePath }) {
    const study = await findStudyByCode(db, code);
    if (!study) throw new OperatorError(`No study has the code "${code}". list-studies shows the codes.`);
    const folder = resolvePath(typed);
    if (existsSync(folder)) throw new OperatorError(`${folder} exists already. Name a new folder.`);
    const rows = await exportStudy(db, study.id, folder).catch((error) => {
      throw error.syscall ? new OperatorError(`Cannot write to ${folder}: ${error.message}`) : error;
    });
    return [`Exported "${study.title}" to ${folder}`, ...Object.entries(rows).map(([file, count]) => `${file}\trows: ${count}`)].join("\n");
  },
};
