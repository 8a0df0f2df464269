import type { Page } from "@playwright/test";
import { interpolatePoints, type Point } from "@roomrose/core/geometry/point";
import {
  createBedroomLayout,
  createTestDocument,
  L_SHAPED_OUTLINE,
} from "@roomrose/core/testing/planFixtures";
import {
  expectHeading,
  getButton,
  openApp,
  openSpace,
  setDevOption,
  tapButton,
} from "../support/app";
import { getRingLabelPosition } from "../support/canvas";
import {
  confirmNorthIsUp,
  measureOutline,
  measureSample,
  openBalconyTraceStep,
  openSampleNorthStep,
  startHandTrace,
} from "../support/editing";
import { defineScreenshots } from "../support/screenshots";
import { tapPoints } from "../support/touch";

/** Runs `inspect` at the end of a drag, before the finger lifts. */
async function holdDrag(page: Page, start: Point, end: Point, inspect: () => Promise<void>) {
  const session = await page.context().newCDPSession(page);
  for (const progress of [0, 0.25, 0.5, 0.75, 1]) {
    await session.send("Input.dispatchTouchEvent", {
      type: progress === 0 ? "touchStart" : "touchMove",
      touchPoints: [interpolatePoints(start, end, progress)],
    });
  }
  await inspect();
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

defineScreenshots("editing north", async (page, capture) => {
  await openSampleNorthStep(page);
  const rimStart = await getRingLabelPosition(page, "子");
  await capture("north-unset");
  await holdDrag(page, rimStart, await getRingLabelPosition(page, "丑"), () =>
    capture("north-turning"),
  );

  await tapButton(page, "Known wall");
  await tapButton(page, "Next wall");
  await measureSample(page);
  await capture("north-wall");
  await tapButton(page, "Enter its bearing");
  await page.getByRole("radio", { name: "Magnetic" }).tap();
  await capture("north-wall-bearing");
  await tapButton(page, "Close");
  await tapButton(page, "Back");

  await tapButton(page, "North arrow");
  const locate = await measureSample(page);
  await holdDrag(page, locate(1017.6, 438), locate(1054.7, 323.9), () =>
    capture("north-arrow-drag"),
  );
  await capture("north-arrow");
  await tapButton(page, "Use this arrow");
  await measureSample(page);
  await capture("north-set");
  await tapButton(page, "Zoom in");
  await measureSample(page);
  await capture("north-zoomed");
});

defineScreenshots("editing an import", async (page, capture) => {
  await openSampleNorthStep(page);
  await confirmNorthIsUp(page);
  await getButton(page, "Add all").waitFor();
  let locate = await measureSample(page);
  await capture("editor-outline-found");
  await tapButton(page, "Review");
  await capture("editor-suggestion");
  await tapButton(page, "Done");
  await tapButton(page, "Add all");

  await tapButton(page, "Add room");
  await tapPoints(page, locate(610, 280));
  await expectHeading(page, "Room found");
  await capture("editor-room-found");
  await tapButton(page, "Add this room");
  await capture("editor-room-name");
  await tapButton(page, "Bedroom");
  await capture("editor-room");
  await tapButton(page, "Rooms");
  await capture("editor-rooms-menu");
  await tapButton(page, /^Whole plan/);
  await expectHeading(page, "Whole plan");

  await tapButton(page, "Outline");
  await capture("editor-outline-menu");
  await tapButton(page, "Close");
  locate = await startHandTrace(page);
  await tapPoints(page, locate(-12, 105), locate(105, -12), locate(952, -12), locate(952, 792));
  await capture("editor-tracing");
  await tapButton(page, "Cancel");
  await tapButton(page, "Scale");
  await tapButton(page, "Next wall");
  await measureSample(page);
  await capture("editor-scale");
  await tapButton(page, "Enter its length");
  await capture("editor-scale-length");
  await tapButton(page, "Close");
  await tapButton(page, "Back");
  await tapButton(page, "Outline");
  await tapButton(page, "Remove the outline");
  await expectHeading(page, "No outline yet");
  await capture("editor-no-outline");
});

defineScreenshots("a plan with a balcony", async (page, capture) => {
  await openBalconyTraceStep(page);
  await expectHeading(page, "Outline found");
  await capture("editor-balcony");
  await tapButton(page, "Outline");
  await capture("editor-balcony-menu");
});

defineScreenshots("editing a scan", async (page, capture) => {
  await openApp(page, { documents: [createTestDocument({ layout: createBedroomLayout() })] });
  await openSpace(page, "Study");
  await tapButton(page, "Edit");
  await expectHeading(page, "Edit plan");
  const locate = await measureOutline(page, L_SHAPED_OUTLINE);
  await capture("editor-scan");
  await holdDrag(page, locate(3.4, 2), locate(-0.5, 3), () => capture("editor-drag-crossing"));
  await capture("editor-refused");
  await holdDrag(page, locate(3.4, 2), locate(3.4, 1), () => capture("editor-drag-corner"));
  await capture("editor-corner");
  await tapPoints(page, locate(0, 2.5));
  await capture("editor-wall");
  // At large text sizes each panel has its own height, which moves the plan.
  await tapPoints(page, (await measureOutline(page, L_SHAPED_OUTLINE))(2.5, 0));
  await page.getByRole("switch", { name: "Main door" }).tap();
  await capture("editor-door");
  await tapButton(page, "Done");
  await tapButton(page, "Add window");
  await capture("editor-new-window");
  await tapButton(page, "Cancel");
  await tapButton(page, "Centre");
  await tapPoints(page, locate(-0.4, 2));
  await capture("editor-centre-outside");
  await tapButton(page, "Reset");
  await tapButton(page, "Done");
  await setDevOption(page, "Disk", "full");
  await tapButton(page, "Save");
  await page.getByText("Couldn't save").waitFor();
  await measureOutline(page, L_SHAPED_OUTLINE);
  await capture("editor-save-failed");
  await tapButton(page, "Back");
  await capture("editor-discard");
});
