import { title as titleRule } from "@els/core/feedback/requests";
import { MAX_TITLE_CHARS } from "@els/core/feedback/limits";
import { formatStudyCode } from "@els/core/sync/studyCode";
import { OperatorError } from "../operatorError.js";
import { exportStudy } from "../services/study/exportStudy.js";
import { closeStudyCode, createStudy, findStudyByCode, listStudies, renewStudyCode } from "../services/study/studies.js";
import { writeNewFolder } from "./newFolder.js";

async function requireStudy(db, code) {
  const study = await findStudyByCode(db, code, { evenIfClosed: true });
  if (!study) throw new OperatorError(`No study has the code "${code}". list-studies shows the codes.`);
  return study;
}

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
    const lines = (await listStudies(db)).map(({ code, codeOpen, title, _count: { participants, sessions, moodEntries } }) =>
      [
        formatStudyCode(code),
        codeOpen ? "open" : "closed",
        title,
        `participants: ${participants}, sessions: ${sessions}, mood entries: ${moodEntries}`,
      ].join("\t"),
    );
    return lines.join("\n") || "There is no study yet. create-study makes one.";
  },
};

export const closeStudyCodeCommand = {
  usage: "close-study-code <code>",
  description: "let no one else register or join with a study's code",
  async run({ db, args: [code] }) {
    const { title } = await closeStudyCode(db, (await requireStudy(db, code)).id);
    return `No one else can join "${title}". Its participants go on syncing. renew-study-code opens it with a new code.`;
  },
};

export const renewStudyCodeCommand = {
  usage: "renew-study-code <code>",
  description: "replace a study's code with a new, open one",
  async run({ db, args: [old] }) {
    const { title, code } = await renewStudyCode(db, (await requireStudy(db, old)).id);
    return `The old code admits no one now. Participants go on syncing. Give new participants of "${title}" this code:\n${formatStudyCode(code)}`;
  },
};

export const exportStudyCommand = {
  usage: "export-study <code> <folder>",
  description: "write a study's data as CSV files under pseudonyms, with a codebook, to a new folder",
  async run({ db, args: [code, typed], resolvePath }) {
    const study = await requireStudy(db, code);
    const folder = resolvePath(typed);
    const rows = await writeNewFolder(folder, () => exportStudy(db, study.id, folder));
    return [`Exported "${study.title}" to ${folder}`, ...Object.entries(rows).map(([file, count]) => `${file}\trows: ${count}`)].join("\n");
  },
};
