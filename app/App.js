import { loadAsync } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { PromptProvider } from "@/components/PromptProvider";
import { StartupFailure } from "@/components/StartupFailure";
import { AppearanceProvider } from "@/context/AppearanceContext";
import { ServicesProvider } from "@/context/ServicesContext";
import { useSettings } from "@/hooks/useStore";
import { RootNavigator } from "@/navigation/RootNavigator";
import { KeyboardProvider } from "@/platform/keyboard";
import { FONT_ASSETS } from "@/theme/fonts";
import { openServices } from "./openServices";

SplashScreen.preventAutoHideAsync();

// Outside React: Android can rebuild the screens while a recording goes on, and there must be one recorder.
const starting = Promise.allSettled([openServices(), loadAsync(FONT_ASSETS)]);

function Screens() {
  const { language, theme } = useSettings();
  return (
    <AppearanceProvider language={language} theme={theme}>
      <PromptProvider>
        <RootNavigator />
      </PromptProvider>
    </AppearanceProvider>
  );
}

export default function App() {
  const [opened, setOpened] = useState(null);

  useEffect(() => {
    starting.then(([services]) => {
      setOpened(services);
      SplashScreen.hide();
    });
  }, []);

  if (!opened) return null;
  return (
    <SafeAreaProvider>
      <KeyboardProvider>
        <StatusBar style="light" />
        {opened.status === "fulfilled" ? (
          <ServicesProvider services={opened.value}>
            <Screens />
          </ServicesProvider>
        ) : (
          <AppearanceProvider theme="dynamic">
            <StartupFailure error={opened.reason} />
          </AppearanceProvider>
        )}
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}
