import { focusManager, QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { loadAsync as loadFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState, type ReactNode } from "react";
import { useErrorBoundary } from "react-error-boundary";
import { AppState } from "react-native";
import { ICON_FONT } from "../components/shared/text/Icon";
import { RuntimeContext } from "../hooks/runtime/useRuntime";
import { createRuntime, type Runtime } from "../lib/runtime";
import type { Services } from "../lib/services";
import { FONT_ASSETS } from "../styles/typography";

void SplashScreen.preventAutoHideAsync();

function createQueryClient(): QueryClient {
  // The default mode pauses while offline. Local reads must run, and remote calls must fail visibly.
  const options = { networkMode: "always", retry: false } as const;
  return new QueryClient({ defaultOptions: { queries: options, mutations: options } });
}

interface Props {
  services: Services;
  children: ReactNode;
}

/** Keeps the splash screen up until fonts and stored state have loaded. */
export function RuntimeProvider({ services, children }: Readonly<Props>): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const [runtime, setRuntime] = useState<Runtime | null>(null);
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    Promise.all([createRuntime(services), loadFonts({ ...FONT_ASSETS, ...ICON_FONT })])
      .then(([loadedRuntime]) => setRuntime(loadedRuntime), showBoundary)
      .finally(() => SplashScreen.hide());
  }, [services, showBoundary]);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) =>
      focusManager.setFocused(state === "active"),
    );
    return () => subscription.remove();
  }, []);

  if (!runtime) return null;
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </RuntimeContext>
  );
}
