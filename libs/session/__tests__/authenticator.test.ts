import { ApiError, NetworkError } from "@/libs/api/errors";
import { Authenticator } from "../authenticator";

const UNAUTHORIZED = new ApiError(401, { code: "unauthorized", message: "token has expired" });
const NEW_TOKENS = { accessToken: "new-access", refreshToken: "new-refresh" };

let postRefresh;
let handlers;
let authenticator;

beforeEach(() => {
  postRefresh = jest.fn(async () => NEW_TOKENS);
  handlers = { onRefresh: jest.fn(), onRejection: jest.fn() };
  async function sendRequest({ url, headers, data }) {
    if (url === "/auth/refresh") return postRefresh(data);
    await data?.responseDelay;
    if (headers.Authorization !== "Bearer new-access") throw UNAUTHORIZED;
    return url;
  }
  authenticator = new Authenticator(
    sendRequest,
    { accessToken: "expired", refreshToken: "refresh" },
    handlers,
  );
});

it("shares one refresh between concurrent requests", async () => {
  const urls = ["/assets", "/members", "/me"];

  expect(await Promise.all(urls.map((url) => authenticator.sendRequest({ url })))).toEqual(urls);
  expect(postRefresh.mock.calls).toEqual([[{ refreshToken: "refresh" }]]);
});

it("does not refresh again for a 401 that arrives after the refresh", async () => {
  const responseDelay = authenticator.sendRequest({ url: "/me" });

  await authenticator.sendRequest({ url: "/assets", data: { responseDelay } });

  expect(postRefresh).toHaveBeenCalledTimes(1);
});

it("gives up after one refresh", async () => {
  postRefresh.mockResolvedValue({ accessToken: "also-expired", refreshToken: "new-refresh" });

  await expect(authenticator.sendRequest({ url: "/me" })).rejects.toBe(UNAUTHORIZED);

  expect(postRefresh).toHaveBeenCalledTimes(1);
});

it("reports a rejected refresh token", async () => {
  postRefresh.mockRejectedValue(UNAUTHORIZED);

  await expect(authenticator.sendRequest({ url: "/me" })).rejects.toBe(UNAUTHORIZED);

  expect(handlers.onRejection).toHaveBeenCalledTimes(1);
});

it.each([
  new NetworkError("timeout"),
  new ApiError(500, { code: "internal_error", message: "internal server error" }),
])("keeps the session when the refresh fails with %s", async (error) => {
  postRefresh.mockRejectedValueOnce(error);
  await expect(authenticator.sendRequest({ url: "/me" })).rejects.toBe(error);

  expect(await authenticator.sendRequest({ url: "/me" })).toBe("/me");
  expect(handlers.onRejection).not.toHaveBeenCalled();
});
