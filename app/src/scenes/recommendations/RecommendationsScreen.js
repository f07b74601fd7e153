import { Card } from "@/components/Card";
import { EmptyState } from "@/components/EmptyState";
import { Loaded } from "@/components/Loaded";
import { Notice } from "@/components/Notice";
import { OfflineNotice } from "@/components/OfflineNotice";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { useWording } from "@/context/AppearanceContext";
import { useServices } from "@/context/ServicesContext";
import { RECOMMENDATIONS } from "@/entities/syncRules";
import { useOffline, useUser } from "@/hooks/useFeedback";
import { useSignIn } from "@/hooks/useSignIn";
import { useStored } from "@/hooks/useStored";

function RecommendationList({ accountId }) {
  const { t, format, language } = useWording();
  const { recommendations } = useServices().sync;
  const offline = useOffline();
  const cached = useStored([RECOMMENDATIONS], [RECOMMENDATIONS, accountId], () => recommendations.cached(accountId), { gcTime: 0 });
  const refresh = () => recommendations.refresh(accountId, language);
  const fresh = useStored([], [RECOMMENDATIONS, accountId, language], refresh, { enabled: !offline, gcTime: 0, staleTime: 0 });

  function show(list) {
    if (!list.length) return <EmptyState icon="lightbulb-outline" title={t("recommendations.none")} text={t("recommendations.noneText")} />;
    return list.map(({ id, text, basedOnFrom, basedOnTo }) => (
      <Card key={id}>
        <Text>{text}</Text>
        <Text variant="secondary">{t("recommendations.period", { from: format.shortDate(basedOnFrom), to: format.shortDate(basedOnTo) })}</Text>
      </Card>
    ));
  }

  const list = cached.data ?? (offline || fresh.isSuccess ? (fresh.data ?? []) : undefined);
  return (
    <>
      <OfflineNotice text={t("recommendations.offline")} />
      {list && fresh.isError && !offline && (
        <Notice tone="error" text={t("common.loadFailed")} action={{ label: t("common.retry"), onPress: fresh.refetch }} />
      )}
      <Loaded query={{ data: list, isError: fresh.isError, refetch: fresh.refetch }}>{show}</Loaded>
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
