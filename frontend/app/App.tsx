import "../lib/installPolyfills";
import "../lib/configureNetInfo";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { ToastController } from "../components/shared/feedback/ToastController";
import type { Services } from "../lib/services";
import { DARK_THEME, LIGHT_THEME, ThemeContext } from "../styles/theme";
import { RootNavigator } from "./navigation/RootNavigator";
import { RuntimeProvider } from "./RuntimeProvider";
import { ErrorScreen } from "./screens/ErrorScreen";

interface Props {
  services: Services;
  /** Rendered above every screen, inside the providers. */
  children?: ReactNode;
}

export function App({ services, children }: Readonly<Props>): ReactNode {
  const theme = useColorScheme() === "dark" ? DARK_THEME : LIGHT_THEME;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider style={{ backgroundColor: theme.colors.page }}>
        <ThemeContext value={theme}>
          <StatusBar style="auto" />
          {/* The outer boundary retries start-up. The inner one resets only the screens. */}
          <ErrorBoundary FallbackComponent={ErrorScreen}>
            <RuntimeProvider services={services}>
              <ErrorBoundary FallbackComponent={ErrorScreen}>
                <RootNavigator />
              </ErrorBoundary>
              <ToastController />
              {children}
            </RuntimeProvider>
          </ErrorBoundary>
        </ThemeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
