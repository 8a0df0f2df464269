import { accountRequests } from "./accountRequests";
import { createHttpClient, NetworkError } from "./httpClient";

const fetchWithoutResponse = (_url, { signal }) =>
  new Promise((_resolve, reject) => signal.addEventListener("abort", reject));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  [0, 20_000],
  [3_700_000, 120_000],
])("a request of %i bytes times out after %i ms", async (bodyBytes, expectedTimeoutMs) => {
  const sendRequest = createHttpClient("https://api.invalid", fetchWithoutResponse);
  const handleError = jest.fn();
  sendRequest({ ...accountRequests.getAccountStatus(), bodyBytes }).catch(handleError);

  await jest.advanceTimersByTimeAsync(expectedTimeoutMs - 1);
  expect(handleError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(handleError).toHaveBeenCalledWith(expect.any(NetworkError));
});
