import { useNavigation } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { LinkRow, RowGroup } from "@/components/Rows";
import { useWording } from "@/context/AppearanceContext";
import { usePrompts } from "@/context/PromptContext";
import { useServices } from "@/context/ServicesContext";
import { useAction } from "@/hooks/useAction";
import { countWords } from "@/i18n/countWords";

function warningOf(t, { records, work }) {
  const loss = (key, area, counts) => Object.values(counts).some(Boolean) && t(`settings.erase.${key}`, { items: countWords(t, area, counts) });
  const paragraphs = [
    t("settings.erase.body"),
    loss("unsynced", "study", records),
    loss("unsent", "settings.erase", work),
    t("settings.erase.final"),
  ];
  return paragraphs.filter(Boolean).join("\n\n");
}

export function DataGroup() {
  const { t } = useWording();
  const navigation = useNavigation();
  const queries = useQueryClient();
  const { confirm } = usePrompts();
  const { localData } = useServices();

  const [erase, busy] = useAction(async () => {
    const body = warningOf(t, await localData.countLosses());
    if (!(await confirm({ title: t("settings.erase.question"), body, confirmLabel: t("settings.erase.confirm"), destructive: true }))) return;
    await localData.erase();
    queries.clear();
  }, "errors");

  return (
    <RowGroup title={t("settings.data")}>
      <LinkRow
        icon="export-variant"
        title={t("settings.export")}
        description={t("settings.exportHint")}
        onPress={() => navigation.navigate("Export")}
      />
      <LinkRow
        icon="delete-outline"
        tone="error"
        title={t("settings.erase.title")}
        description={t("settings.erase.hint")}
        disabled={busy}
        onPress={erase}
      />
    </RowGroup>
  );
}
