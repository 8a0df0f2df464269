import AsyncStorage from "@react-native-async-storage/async-storage";
import { NavigationContainer } from "@react-navigation/native";
import { DEFAULT_SETTINGS, type Settings } from "@roomrose/core/settings/settingsSchema";
import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { render } from "@testing-library/react-native";
import type { ReactNode } from "react";
import { RuntimeContext } from "../hooks/runtime/useRuntime";
import { phoneServices } from "../lib/phoneServices";
import { createRuntime } from "../lib/runtime";
import type { Services } from "../lib/services";
import { createMemoryDatabase } from "./memoryDatabase";
import { createMemoryFileStore } from "./memoryFileStore";

/** Renders one component inside the app's providers, with empty in-memory storage. */
export async function renderComponent(
  element: ReactNode,
  services: Partial<Services>,
  settings: Partial<Settings> = {},
) {
  await AsyncStorage.clear();
  const runtime = await createRuntime({
    ...phoneServices,
    openDatabase: createMemoryDatabase,
    files: createMemoryFileStore(),
    ...services,
  });
  await runtime.settings.saveValue({ ...DEFAULT_SETTINGS, ...settings });
  await render(
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={new QueryClient()}>
        <NavigationContainer>{element}</NavigationContainer>
      </QueryClientProvider>
    </RuntimeContext>,
  );
  return runtime;
}
