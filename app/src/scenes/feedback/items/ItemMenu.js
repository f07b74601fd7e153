import { refusalToToggle } from "@els/core/feedback/permissions";
import { Menu } from "@/components/Menu";
import { useWording } from "@/context/AppearanceContext";
import { usePrompts } from "@/context/PromptContext";
import { useServices } from "@/context/ServicesContext";
import { useAction } from "@/hooks/useAction";

const FLAGS = [
  { flag: "answered", method: "setAnswered", icon: "check-circle-outline", fits: (item) => item.question },
  { flag: "pinned", method: "setPinned", icon: "pin-outline", fits: (item) => item.pinned || item.visibility !== "teachers" },
  { flag: "hidden", method: "setHidden", icon: "eye-off-outline", fits: (item) => item.hidden || item.visibility !== "teachers" },
];

/** The rarer things to do with an item: the author's edit and delete, and the teachers' flags. */
export function ItemMenu({ item, role, onEdit, style }) {
  const { t } = useWording();
  const { feedback } = useServices();
  const { confirm } = usePrompts();
  const { courseId, id, kind } = item;

  const [toggle] = useAction(({ flag, method }) => feedback[method](courseId, id, !item[flag]), "errors");
  const [remove] = useAction(async () => {
    const question = { title: t(`feedback.menu.deleteTitle.${kind}`), body: t("feedback.menu.deleteBody"), confirmLabel: t("common.delete") };
    if (await confirm({ ...question, destructive: true })) await feedback.remove(courseId, id);
  }, "errors");

  const flags = FLAGS.filter(({ flag, fits }) => item.unsent !== "create" && fits(item) && !refusalToToggle(role, flag, item));
  const entries = [
    ...flags.map((entry) => ({
      icon: entry.icon,
      title: t(`feedback.menu.${entry.flag}.${item[entry.flag] ? "off" : "on"}`),
      onPress: () => toggle(entry),
    })),
    item.editable && { icon: "pencil-outline", title: t("common.edit"), onPress: onEdit },
    item.editable && { icon: "trash-can-outline", tone: "error", title: t("common.delete"), onPress: remove },
  ];
  return <Menu title={t(`feedback.kinds.${kind}`)} label={t("feedback.menu.open")} color="onSurfaceVariant" entries={entries} style={style} />;
}
