import { emulateFontScale } from "../support/fontScale";
import { test } from "../support/test";
import { expectToastClearOfControls, TOAST_SCENARIOS } from "../support/toasts";

for (const [name, { text, causeToast }] of Object.entries(TOAST_SCENARIOS)) {
  test(`a toast covers no control at 200% text: ${name}`, async ({ page }) => {
    await emulateFontScale(page, 2);
    await causeToast(page);
    await expectToastClearOfControls(page, text);
  });
}
