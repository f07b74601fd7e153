import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { Notice } from "@/components/Notice";
import { OfflineNotice } from "@/components/OfflineNotice";
import { InfoRow, RowGroup } from "@/components/Rows";
import { Screen } from "@/components/Screen";
import { useWording } from "@/context/AppearanceContext";
import { usePrompts } from "@/context/PromptContext";
import { useServices } from "@/context/ServicesContext";
import { useAction } from "@/hooks/useAction";
import { useFeedback } from "@/hooks/useFeedback";
import { useSignIn } from "@/hooks/useSignIn";
import { useStore } from "@/hooks/useStore";

const countUnsent = (courses) => courses.reduce((sum, course) => sum + course.pendingCount + course.failedCount, 0);

function SignedIn({ user }) {
  const { t, format } = useWording();
  const { account, sync, environment } = useServices();
  const { lastSyncAt } = useStore(sync);
  const { confirm } = usePrompts();
  const count = useFeedback("courses", [], { select: countUnsent }).data ?? 0;

  const [signOut, busy] = useAction(async () => {
    const body = count ? `${t("account.unsent", { count })}. ${t("account.signOutUnsent")}` : t("account.signOutBody");
    if (await confirm({ title: t("account.signOutTitle"), body, confirmLabel: t("account.signOut"), destructive: count > 0 }))
      await account.signOut();
  }, "errors");

  return (
    <>
      <RowGroup>
        <InfoRow icon="account-outline" title={user.name} description={user.username} />
        <InfoRow icon="school-outline" title={t("account.role")} description={t(`account.roles.${user.role}`)} />
        {environment.canRecord && (
          <InfoRow icon="cloud-sync-outline" title={t("study.lastSync")} description={lastSyncAt ? format.dateTime(lastSyncAt) : t("study.never")} />
        )}
      </RowGroup>
      {count > 0 ? <Notice tone="warning" title={t("account.unsent", { count })} text={t("account.unsentHint")} /> : null}
      <Button kind="outlined" icon="logout" label={t("account.signOut")} busy={busy} onPress={signOut} />
    </>
  );
}

function SignedOut({ expired }) {
  const { t } = useWording();
  const title = t(expired ? "account.expired" : "account.signedOut");
  const text = expired ? t("account.workKept") : `${t("account.why")} ${t("account.newHere")}`;
  return (
    <>
      <OfflineNotice text={t("account.offline")} />
      <EmptyState icon="account-outline" title={title} text={text} action={useSignIn()} />
    </>
  );
}

export function AccountScreen() {
  const { t } = useWording();
  const { user, expired } = useStore(useServices().account);
  return <Screen title={t("account.title")}>{user ? <SignedIn user={user} /> : <SignedOut expired={expired} />}</Screen>;
}
