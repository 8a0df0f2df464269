import AsyncStorage from "@react-native-async-storage/async-storage";
import { createTestDocument } from "@roomrose/core/testing/planFixtures";
import { act, screen } from "@testing-library/react-native";
import { pressButton, renderApp } from "../../testing/renderApp";

const NONE = { active: false, productId: null, expiresAt: null, checkedAt: "2027-01-01T00:00:00Z" };
const ACTIVE = { ...NONE, active: true, productId: "yearly" };

async function openPaywall(overrides = {}) {
  const billing = overrides && {
    getPlans: async () => [{ productId: "yearly", title: "Yearly", price: "€20", period: "year" }],
    getEntitlement: async () => NONE,
    ...overrides,
  };
  await renderApp({ documents: [createTestDocument()], services: { billing } });
  await pressButton("Import plan");
}

test("shows a loading state until the plans arrive", async () => {
  await openPaywall({ getPlans: () => new Promise(() => {}) });
  expect(screen.getByLabelText("Loading plans")).toBeOnTheScreen();
});

test.each([
  ["getPlans rejects", { getPlans: () => Promise.reject(new Error("offline")) }],
  ["the build has no store", null],
])("reports the store as unavailable when %s", async (_, overrides) => {
  await openPaywall(overrides);
  expect(await screen.findByText("Store unavailable, try later")).toBeOnTheScreen();
});

test.each([
  ["cancelled", /Purchase cancelled/],
  ["refused", /declined the purchase/],
])("a %s purchase stays on the paywall with a message", async (status, expectedMessage) => {
  await openPaywall({ purchase: async () => ({ status }) });
  await pressButton("Subscribe");
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test("pressing Subscribe twice purchases once", async () => {
  const purchase = jest.fn(() => new Promise(() => {}));
  await openPaywall({ purchase });
  await pressButton("Subscribe");
  await pressButton("Subscribe");
  expect(purchase).toHaveBeenCalledTimes(1);
});

test("restoring with no purchase says so", async () => {
  await openPaywall({ restore: async () => NONE });
  await pressButton("Restore purchases");
  expect(await screen.findByText(/no active subscription/)).toBeOnTheScreen();
});

test("restoring a purchase closes the paywall", async () => {
  await openPaywall({ restore: async () => ACTIVE });
  await pressButton("Restore purchases");
  expect(screen.queryByText("As many spaces as you need")).not.toBeOnTheScreen();
});

test("a lapsed subscription is explained", async () => {
  await openPaywall({ getEntitlement: async () => ({ ...ACTIVE, active: false }) });
  expect(await screen.findByText("Your subscription has ended")).toBeOnTheScreen();
});

test("a refresh that began before a purchase does not undo it", async () => {
  let finishRefresh;
  await openPaywall({
    getEntitlement: () => new Promise((resolve) => (finishRefresh = resolve)),
    purchase: async () => ({ status: "purchased", entitlement: ACTIVE }),
  });
  await pressButton("Subscribe");
  await act(async () => finishRefresh(NONE));
  expect(JSON.parse(await AsyncStorage.getItem("entitlement"))).toEqual(ACTIVE);
});
