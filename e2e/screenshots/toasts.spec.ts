import { defineScreenshots } from "../support/screenshots";
import { expectToastClearOfControls, TOAST_SCENARIOS } from "../support/toasts";

for (const [name, { text, causeToast }] of Object.entries(TOAST_SCENARIOS)) {
  defineScreenshots(`toast: ${name}`, async (page, capture) => {
    await causeToast(page);
    await expectToastClearOfControls(page, text);
    await capture(`toast-${name}`);
  });
}
