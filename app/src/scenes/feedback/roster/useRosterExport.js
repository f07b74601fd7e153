import { rosterCsv } from "@els/core/feedback/roster";
import { useWording } from "@/context/AppearanceContext";
import { usePrompts } from "@/context/PromptContext";
import { dateOf } from "@/entities/calendar";
import { useAction } from "@/hooks/useAction";
import { clearFiles, createFile, shareFile } from "@/platform/files";
import { useMoment } from "@/scenes/feedback/parts/useMoment";

function fileNameOf(title, fetchedAt) {
  const words = title.slice(0, 60).match(/[\p{L}\p{N}]+/gu) ?? [];
  return `${["roster", ...words, dateOf(fetchedAt)].join("-")}.csv`;
}

/** Shares the whole roster, whatever the filter. It is fetched anew, since grades may rest on it; an older copy needs a yes. */
export function useRosterExport(roster, assignment) {
  const { t } = useWording();
  const moment = useMoment();
  const { confirm } = usePrompts();

  return useAction(async () => {
    const { rows, outdated, fetchedAt } = (await roster.refetch({ throwOnError: true })).data;
    const question = { title: t("teaching.exportOld"), body: t("teaching.outdated", { when: moment(fetchedAt) }) };
    if (outdated && !(await confirm({ ...question, confirmLabel: t("teaching.exportCsv") }))) return;
    clearFiles();
    const file = createFile(fileNameOf(assignment?.title ?? "", fetchedAt));
    try {
      file.write(rosterCsv(rows));
      file.close();
    } catch (error) {
      file.abort();
      throw error;
    }
    await shareFile(file, { mimeType: "text/csv" });
  }, "errors");
}
