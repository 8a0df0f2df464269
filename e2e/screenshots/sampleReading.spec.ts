import { getButton, tapButton } from "../support/app";
import { openImport, typeNorthAngle } from "../support/importing";
import { defineScreenshots } from "../support/screenshots";

defineScreenshots("the sample flat in the viewer", async (page, capture) => {
  await openImport(page, { isSubscriber: true });
  await tapButton(page, "Try the sample flat");
  await typeNorthAngle(page, 18);
  for (const name of ["Use this north", /^Add all/, "Continue", "Save"])
    await tapButton(page, name);
  await getButton(page, "Recalibrate").waitFor();
  await capture("sample-viewer");

  if (await getButton(page, "All readings").isVisible()) await tapButton(page, "All readings");
  await tapButton(page, /^Door 1/);
  await capture("sample-reading");
});
