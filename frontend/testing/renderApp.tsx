import AsyncStorage from "@react-native-async-storage/async-storage";
import type { SpaceDocument } from "@roomrose/core/space/documentSchema";
import { render, screen, userEvent } from "@testing-library/react-native";
import { App } from "../app/App";
import { phoneServices } from "../lib/phoneServices";
import type { Services } from "../lib/services";
import { migrateDatabase } from "../lib/storage/database";
import { SpaceRepository } from "../lib/storage/spaceRepository";
import { createMemoryDatabase } from "./memoryDatabase";
import { createMemoryFileStore } from "./memoryFileStore";

interface AppSetup {
  documents?: SpaceDocument[];
  services?: Partial<Services>;
}

export async function waitForSpaceList() {
  await screen.findByRole("button", { name: "Import plan" }, { timeout: 30_000 });
}

/** Renders a fresh install with in-memory storage, and waits for the space list. */
export async function renderApp({ documents = [], services }: AppSetup = {}) {
  await AsyncStorage.clear();
  const connection = await createMemoryDatabase();
  await migrateDatabase(connection);
  const repository = new SpaceRepository(connection);
  for (const document of documents) await repository.putDocument(document);

  const files = createMemoryFileStore();
  await render(
    <App
      services={{ ...phoneServices, openDatabase: async () => connection, files, ...services }}
    />,
  );
  await waitForSpaceList();
  return { connection, repository, files };
}

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole("button", { name }));
}

export async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) await pressButton(name);
}
