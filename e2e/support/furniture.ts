import type { Page } from "@playwright/test";
import type { PlanLayout } from "@roomrose/core/plan/layout";
import { createTestDocument } from "@roomrose/core/testing/planFixtures";
import { expectHeading, openApp, openSpace, tapButton, type AppSetup } from "./app";

/** Opens the Furniture screen of a space named "Bedroom", whose north is at 24°, as a subscriber. */
export async function openFurniture(
  page: Page,
  layout: PlanLayout,
  setup: AppSetup = {},
): Promise<void> {
  const north = { planNorthAngleDeg: 24, source: "manual" } as const;
  const documents = [createTestDocument({ name: "Bedroom", layout, north })];
  await openApp(page, { documents, isSubscriber: true, ...setup });
  await openSpace(page, "Bedroom");
  await tapButton(page, "Furniture");
  await expectHeading(page, "Furniture");
}
