import { useNavigation } from "@react-navigation/native";
import { Card } from "@/components/Card";
import { EmptyState } from "@/components/EmptyState";
import { Loaded } from "@/components/Loaded";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { useWording } from "@/context/AppearanceContext";
import { useServices } from "@/context/ServicesContext";
import { RECOMMENDATIONS } from "@/entities/syncRules";
import { useUser } from "@/hooks/useFeedback";
import { useSignIn } from "@/hooks/useSignIn";
import { useStore } from "@/hooks/useStore";
import { useStored } from "@/hooks/useStored";

function RecommendationList({ accountId }) {
  const { t, format, language } = useWording();
  const navigation = useNavigation();
  const { sync, network } = useServices();
  const { online } = useStore(network);
  const { lastSyncAt } = useStore(sync);
  const cached = useStored([RECOMMENDATIONS], [RECOMMENDATIONS, accountId], () => sync.recommendations.cached(accountId), { gcTime: 0 });
  // The list is always shown from the cache. This query only fills it, again after each sync.
  const refresh = () => sync.recommendations.refresh(accountId, language).then(() => true);
  const fresh = useStored([], [RECOMMENDATIONS, accountId, language, lastSyncAt], refresh, { enabled: online, gcTime: 0, staleTime: 0 });
  const trouble = online ? fresh.isError && "unreachable" : "offline";
  const retry = online ? { label: t("common.retry"), onPress: fresh.refetch } : undefined;

  if (trouble && cached.data === null)
    return <EmptyState icon="cloud-off-outline" title={t(`recommendations.${trouble}`)} text={t("recommendations.notLoaded")} action={retry} />;

  function show(list) {
    const openStudy = lastSyncAt ? undefined : { label: t("recommendations.setUpSync"), onPress: () => navigation.navigate("Study") };
    if (!list.length)
      return <EmptyState icon="lightbulb-outline" title={t("recommendations.none")} text={t("recommendations.noneText")} action={openStudy} />;
    return list.map(({ id, text, basedOnFrom, basedOnTo }) => (
      <Card key={id}>
        <Text>{text}</Text>
        <Text variant="secondary">{t("recommendations.period", { from: format.shortDate(basedOnFrom), to: format.shortDate(basedOnTo) })}</Text>
      </Card>
    ));
  }

  return (
    <>
      {trouble && (
        <Notice
          tone="warning"
          icon="cloud-off-outline"
          title={t(`recommendations.${trouble}`)}
          text={t("recommendations.lastLoaded")}
          action={retry}
        />
      )}
      <Loaded query={{ data: cached.data ?? undefined, isError: cached.isError, refetch: cached.refetch }}>{show}</Loaded>
      <Text variant="secondary">{t("recommendations.disclaimer")}</Text>
    </>
  );
}

export function RecommendationsScreen() {
  const { t } = useWording();
  const user = useUser();
  const signIn = useSignIn();
  return (
    <Screen title={t("recommendations.title")}>
      {user ? <RecommendationList accountId={user.id} /> : <EmptyState icon="account-outline" title={t("account.signedOut")} action={signIn} />}
    </Screen>
  );
}
