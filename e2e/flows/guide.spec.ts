import { createTestDocument } from "@roomrose/core/testing/planFixtures";
import { getVisibleText, openApp, openSpace, tapButton } from "../support/app";
import { tapPlanPoint } from "../support/canvas";
import { expect, test } from "../support/test";

test("a term in a reading leads to the guide, whose ring is browsable", async ({ page }) => {
  const study = createTestDocument();
  await openApp(page, { documents: [study] });
  await openSpace(page, "Study");
  await tapPlanPoint(page, study.plan, { x: 4, y: 1.5 });

  await tapButton(page, "Explain: Mountain");
  await expect(getVisibleText(page, "One of the 24 equal directions")).toBeVisible();
  await tapButton(page, "More in the guide");
  await getVisibleText(page, "酉").tap();
  await expect(page.getByRole("heading", { name: "You · 262.5°–277.5°" })).toBeVisible();

  await tapButton(page, "Back");
  await expect(page.getByRole("heading", { name: "90.0° · Mao" })).toBeInViewport();
});
