import { DAY_MS } from "@roomrose/backend/domain/time";
import { createTestEmail } from "@roomrose/backend/testing/recordFixtures";
import { setUpAccountPerTest } from "@roomrose/backend/testing/setUpAccountPerTest";
import { addSpace } from "./spaceFixtures";
import { TestDevice } from "./testDevice";

let server;
let email;
let phone;
let fetchSpy;

setUpAccountPerTest(async (account) => {
  ({ server, email } = account);
  fetchSpy = jest.fn(fetch);
  phone = await TestDevice.create(server.origin, { fetch: fetchSpy });
  await addSpace(phone, "Study");
  await phone.signIn(email, server.getLatestCode);
});

const countRefreshes = () => fetchSpy.mock.calls.filter(([url]) => url.endsWith("/refresh")).length;

async function listServerNames(owner) {
  const { records } = await (await server.signIn(owner)).pullChanges();
  return records.map(({ space }) => space.name);
}

test("a space made while signed out joins the first account", async () => {
  await phone.app.sync.runSync();
  expect(await listServerNames(email)).toEqual(["Study"]);
});

describe("after a 401", () => {
  test("concurrent requests share one refresh", async () => {
    server.advanceClock(8 * DAY_MS);
    await Promise.all([1, 2, 3].map(() => phone.app.account.getAccountStatus(email)));
    expect(countRefreshes()).toBe(1);
  });

  test("a refused refresh asks for sign-in and leaves the spaces as they are", async () => {
    server.advanceClock(400 * DAY_MS);
    await phone.app.sync.runSync();
    await phone.app.sync.runSync();
    expect(countRefreshes()).toBe(1);
    expect(phone.disk.session).toEqual({ email, isExpired: true });
    expect(phone.describeCards()).toEqual(["Study: local"]);
  });
});

test.each([200, 401, 502])("a portal's page with status %i changes nothing", async (status) => {
  fetchSpy.mockImplementation(async () => new Response("<h1>Hotel Wi-Fi</h1>", { status }));
  await expect(phone.app.sync.runSync()).rejects.toThrow();
  expect(phone.app.session.getActiveEmail()).toBe(email);
  expect(phone.describeCards()).toEqual(["Study: local"]);
});

describe("signing out", () => {
  test("works offline, and removes the tokens and the spaces from view", async () => {
    fetchSpy.mockRejectedValue(new Error("offline"));
    await phone.app.account.signOut();
    expect([phone.disk.secrets.size, phone.describeCards()]).toEqual([0, []]);
  });

  test("keeps unsent work from the next account, and for its owner", async () => {
    const otherEmail = createTestEmail();
    await phone.app.account.signOut();
    await phone.signIn(otherEmail, server.getLatestCode);
    await phone.app.sync.runSync();
    expect([phone.describeCards(), await listServerNames(otherEmail)]).toEqual([[], []]);

    await phone.signIn(email, server.getLatestCode);
    await phone.app.sync.runSync();
    expect(phone.describeCards()).toEqual(["Study: synced"]);
  });
});

test("a sync in progress sends nothing to an account that signs in meanwhile", async () => {
  const otherEmail = createTestEmail();
  fetchSpy.mockImplementation(async (url, init) => {
    if (url.includes("/files?")) await phone.signIn(otherEmail, server.getLatestCode);
    return fetch(url, init);
  });
  await phone.app.sync.runSync();
  expect((await phone.app.account.getAccountStatus(otherEmail)).usedBytes).toBe(0);
});

test("deleting the account keeps every space on the device, with its files", async () => {
  await phone.app.sync.runSync();
  const tablet = await TestDevice.create(server.origin);
  await tablet.signIn(email, server.getLatestCode);

  await tablet.app.account.deleteAccount(email);

  await tablet.restartApp();
  expect([tablet.disk.session, tablet.describeCards()]).toEqual([null, ["Study: local"]]);
  expect(await tablet.disk.files.listFiles()).toHaveLength(2);
  expect(await listServerNames(email)).toEqual([]);
});
