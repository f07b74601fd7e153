import { StyleSheet, View } from "react-native";
import { Button } from "@/components/Button";
import { Icon } from "@/components/Icon";
import { OfflineNotice } from "@/components/OfflineNotice";
import { Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useColors, useWording } from "@/context/AppearanceContext";
import { useServices } from "@/context/ServicesContext";
import { useSignIn } from "@/hooks/useSignIn";
import { useStore } from "@/hooks/useStore";
import { RADIUS } from "@/theme/sizes";

/** A tooltip that points at the Sign in button. */
export function SignInHint() {
  const { t } = useWording();
  const fill = { backgroundColor: useColors().inverseSurface };
  const { expired } = useStore(useServices().account);
  const signIn = useSignIn();

  return (
    <>
      <OfflineNotice text={t("account.offline")} />
      <Stack gap={20} style={styles.column}>
        <Stack role="status" gap={6} style={[styles.bubble, fill]}>
          <Icon name="forum-outline" size={36} color="inverseOnSurface" />
          <Text variant="cardTitle" color="inverseOnSurface" center>
            {t(expired ? "account.expired" : "feedback.signInNeeded")}
          </Text>
          <Text color="inverseOnSurface" center>
            {t(expired ? "account.workKept" : "feedback.signInWhy")}
          </Text>
          <View style={[styles.tip, fill]} />
        </Stack>
        <Button {...signIn} />
        {expired ? null : (
          <Text variant="secondary" center>
            {t("account.newHere")}
          </Text>
        )}
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  column: { width: "100%", maxWidth: 420, alignSelf: "center", marginTop: 16 },
  bubble: { alignItems: "center", padding: 20, borderRadius: RADIUS.card },
  tip: { position: "absolute", bottom: -8, width: 18, height: 18, borderRadius: 3, transform: [{ rotate: "45deg" }] },
});
