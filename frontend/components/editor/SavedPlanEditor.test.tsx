import { createImageLayout } from "@roomrose/core/testing/editorFixtures";
import { createTestDocument } from "@roomrose/core/testing/planFixtures";
import { screen } from "@testing-library/react-native";
import { useEffect } from "react";
import { phoneServices } from "../../lib/phoneServices";
import { pressButtons, renderApp } from "../../testing/renderApp";

function CrashingWorkerPage({ onCrash }) {
  useEffect(() => onCrash(), [onCrash]);
  return null;
}

test("when automatic tracing fails, the plan can still be traced by hand and saved", async () => {
  const document = createTestDocument({ source: "import", layout: createImageLayout([]) });
  const importer = { ...phoneServices.importer, WorkerPage: CrashingWorkerPage };
  const { repository } = await renderApp({ documents: [document], services: { importer } });
  await pressButtons(/^Open Study/, "Edit");
  await screen.findByText("Couldn't trace this plan");

  await pressButtons("Trace by hand", "Use a rectangle", "Save");
  await screen.findByRole("button", { name: "Edit" });
  expect((await repository.getDocument(document.space.id)).plan.outline).toHaveLength(4);
});
