import { Menu } from "@/components/Menu";
import { useWording } from "@/context/AppearanceContext";
import { usePrompts } from "@/context/PromptContext";
import { useServices } from "@/context/ServicesContext";
import { flagsFor } from "@/entities/itemRules";
import { useAction } from "@/hooks/useAction";

const FLAGS = {
  answered: { method: "setAnswered", icon: "check-circle-outline" },
  pinned: { method: "setPinned", icon: "pin-outline" },
  hidden: { method: "setHidden", icon: "eye-off-outline" },
};

/** The rarer things to do with an item: the author's edit and delete, and the teachers' flags. */
export function ItemMenu({ item, role, onEdit, style }) {
  const { t } = useWording();
  const { feedback } = useServices();
  const { confirm } = usePrompts();
  const { courseId, id, kind } = item;

  const [toggle] = useAction((flag) => feedback[FLAGS[flag].method](courseId, id, !item[flag]), "errors");
  const [remove] = useAction(async () => {
    const question = { title: t(`feedback.menu.deleteTitle.${kind}`), body: t("feedback.menu.deleteBody"), confirmLabel: t("common.delete") };
    if (await confirm({ ...question, destructive: true })) await feedback.remove(courseId, id);
  }, "errors");

  const entries = [
    ...flagsFor(role, item).map((flag) => ({
      icon: FLAGS[flag].icon,
      title: t(`feedback.menu.${flag}.${item[flag] ? "off" : "on"}`),
      onPress: () => toggle(flag),
    })),
    item.editable && { icon: "pencil-outline", title: t("common.edit"), onPress: onEdit },
    item.editable && { icon: "trash-can-outline", tone: "error", title: t("common.delete"), onPress: remove },
  ];
  return <Menu title={t(`feedback.kinds.${kind}`)} label={t("feedback.menu.open")} color="onSurfaceVariant" entries={entries} style={style} />;
}
