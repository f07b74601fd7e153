import { EmptyState } from "@/components/EmptyState";
import { Loaded } from "@/components/Loaded";
import { Screen } from "@/components/Screen";
import { useWording } from "@/context/AppearanceContext";

const isGone = ({ item, text }) => item.data === null || item.data?.deleted || text.data?.passages.length === 0;

/** Whether all of useText's queries have arrived, and there is something to read. */
export const isReadable = (queries) => Object.values(queries).every(({ data }) => data !== undefined) && !isGone(queries);

function Reason({ queries }) {
  const { t } = useWording();
  const said = (key) => ({ title: t(`reader.${key}.title`), text: t(`reader.${key}.text`) });
  const { text } = queries;

  if (isGone(queries)) return <EmptyState icon="text-box-remove-outline" {...said("gone")} />;
  if (["offline", "unreachable"].includes(text.error?.code)) {
    return <EmptyState icon="cloud-off-outline" {...said("notOnDevice")} action={{ label: t("common.retry"), onPress: text.refetch }} />;
  }
  return <Loaded query={Object.values(queries).find(({ data }) => data === undefined) ?? {}} />;
}

/** A screen that says why there is nothing to read, or that it is on its way. */
export function Unreadable({ title, queries }) {
  return (
    <Screen title={title}>
      <Reason queries={queries} />
    </Screen>
  );
}
