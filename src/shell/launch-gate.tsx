import { useFonts } from "expo-font";
import { DarkTheme, DefaultTheme, SplashScreen, Stack, ThemeProvider } from "expo-router";
import { useEffect, type ReactElement } from "react";
import { useColorScheme, View } from "react-native";

import { useLifecycle } from "@/hooks/use-lifecycle";
import { useAppStore, useStoreState } from "@/hooks/use-store";
import { ErrorScreen } from "@/screens/error-screen";
import { RecoveryScreen } from "@/screens/recovery-screen";
import { FONT_FILES } from "@/theme/font-files";
import { useThemeColors } from "@/theme/use-theme-colors";

function Screens(): ReactElement {
  const base = useColorScheme() === "dark" ? DarkTheme : DefaultTheme;
  const { page } = useThemeColors();
  return (
    <ThemeProvider value={{ ...base, colors: { ...base.colors, background: page } }}>
      <Stack
        screenOptions={({ route }) => ({
          headerShown: false,
          // From iOS 26 a swipe anywhere goes back, which would take the drag from a zoomed photo.
          ...(route.name === "attachment" && { fullScreenGestureEnabled: false }),
        })}
      />
    </ThemeProvider>
  );
}

/** Shows the screens only once the data is loaded, so that a failure never looks like an empty app. */
export function LaunchGate(): ReactElement {
  const { startup } = useAppStore();
  const isLoaded = useStoreState((state) => state.snapshot !== null);
  const recovery = useStoreState((state) => state.recovery);
  const failure = useStoreState((state) => state.launchFailure);
  // If the fonts fail, the system's own serve.
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const isSettled =
    (hasFonts || fontError !== null) && (isLoaded || recovery !== null || failure !== null);
  useLifecycle();
  useEffect(() => {
    if (isSettled) SplashScreen.hide();
  }, [isSettled]);

  if (isSettled && isLoaded) return <Screens />;
  if (isSettled && recovery) return <RecoveryScreen recovery={recovery} />;
  if (isSettled && failure)
    return <ErrorScreen title="The app could not start" message={failure} retry={startup.launch} />;
  return <View className="flex-1 bg-page" />;
}
