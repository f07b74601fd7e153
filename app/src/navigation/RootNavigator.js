import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createStackNavigator } from "@react-navigation/stack";
import { useState } from "react";
import { useColors, useWording } from "@/context/AppearanceContext";
import { useServices } from "@/context/ServicesContext";
import { hasConsent } from "@/entities/settings";
import { useSettings } from "@/hooks/useStore";
import { COVERED_SCREENS } from "@/platform/coveredScreens";
import { historyFrom } from "@/platform/history";
import { OnboardingScreen } from "@/scenes/onboarding/OnboardingScreen";
import { screenLayout } from "./screenLayout";
import { STACK_SCREENS } from "./screens";
import { Tabs } from "./Tabs";

const Stack = createStackNavigator();
// The swipe back of iOS would otherwise begin up to 50 points in, and take a slider's drag from its left end.
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 }, gestureResponseDistance: 20, ...COVERED_SCREENS.options };
const HISTORY = historyFrom("Tabs");

export function RootNavigator() {
  const { t } = useWording();
  const colors = useColors();
  const { environment } = useServices();
  const settings = useSettings();
  const [isFirstLaunch] = useState(settings.onboardedAt === null);

  const takesPart = environment.canRecord && hasConsent(settings);
  const firstTab = !takesPart ? "Feedback" : isFirstLaunch ? "Devices" : "Live";
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.background } };

  return (
    <NavigationContainer theme={theme} linking={HISTORY} documentTitle={{ formatter: () => t("common.appName") }}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={screenLayout}>
        {settings.onboardedAt === null ? (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        ) : (
          <>
            <Stack.Screen name="Tabs">{() => <Tabs firstTab={firstTab} />}</Stack.Screen>
            {Object.entries(STACK_SCREENS).map(([name, component]) => (
              <Stack.Screen key={name} name={name} component={component} />
            ))}
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
