import { fireEvent, screen } from "@testing-library/react-native";
import { renderApp } from "../../testing/renderApp";

async function openSignIn(apiUrl) {
  await renderApp({ services: { apiUrl } });
  await fireEvent.press(screen.getByRole("button", { name: "Menu" }));
  await fireEvent.press(await screen.findByRole("button", { name: "Sign in" }));
}

test("a build without a server says that backup is unavailable", async () => {
  await openSignIn(null);
  expect(await screen.findByText("Backup isn't available")).toBeOnTheScreen();
});

test("an incomplete address gets a message and keeps the typed text", async () => {
  await openSignIn("https://api.invalid");
  await fireEvent.changeText(await screen.findByLabelText("Email address"), "me@example");
  await fireEvent.press(screen.getByRole("button", { name: "Send code" }));
  expect(await screen.findByText(/^Enter an email address/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue("me@example")).toBeOnTheScreen();
});
