import { NavigationContainer } from "@react-navigation/native";
import { hide } from "expo-splash-screen";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, useMemo } from "react";
import { useColorScheme, View } from "react-native";
import { ThemeProvider } from "react-native-paper";
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context";

import { build } from "~/device/build";
import reportError from "~/device/reportError";
import linking from "~/navigation/linking";
import { navigationRef, onNavigationReady } from "~/navigation/ref";
import { noteFirstScreen } from "~/network/whenToSync";
import { whenStorageLoaded } from "~/stores/persistence";
import { useSettings } from "~/stores/settings";
import makeTheme from "~/theme/makeTheme";
import useSystemFontScale from "~/theme/useSystemFontScale";

const LONGEST_SPLASH_MS = 700;

// The splash covers the moment before the stored theme is known: no white flash at night.
// Android holds it once in a process, so a start with no screen must not lift it.
function liftSplash() {
  const timer = setTimeout(hide, LONGEST_SPLASH_MS);
  whenStorageLoaded().then(hide);
  return () => clearTimeout(timer);
}

function useChosenTheme() {
  const chosen = useSettings(({ night, theme }) => (night ? "night" : theme));
  const system = useColorScheme() === "dark" ? "dark" : "day";
  const name = chosen === "auto" ? system : chosen;
  const fontScale = useSystemFontScale();
  return useMemo(
    () => makeTheme(name, fontScale, build.brand),
    [name, fontScale],
  );
}

function onReady() {
  onNavigationReady();
  noteFirstScreen();
}

export default function Providers({ children }) {
  const theme = useChosenTheme();
  const { background } = theme.colors;

  useEffect(() => liftSplash(), []);
  useEffect(() => {
    setBackgroundColorAsync(background).catch((error) =>
      reportError("colouring the window", error),
    );
  }, [background]);

  return (
    <View style={{ flex: 1, backgroundColor: background }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeProvider theme={theme}>
          <NavigationContainer
            ref={navigationRef}
            onReady={onReady}
            linking={linking}
            theme={theme}
          >
            {children}
          </NavigationContainer>
        </ThemeProvider>
      </SafeAreaProvider>
    </View>
  );
}
