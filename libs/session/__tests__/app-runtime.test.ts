import { admin, buildAsset, buildSession, member } from "@/test/builders";
import { buildErrorResponse } from "@/test/fake-api";
import { buildDraft } from "@/test/queued-actions";
import { acceptTransaction, startTestDevice } from "@/test/test-device";
import { SESSION_STORAGE_KEY } from "../app-runtime";

jest.useFakeTimers();

const UNAUTHORIZED = buildErrorResponse(401, "unauthorized");

let device;

beforeEach(async () => {
  device = await startTestDevice({ assets: [buildAsset()] });
});

afterEach(() => device.session?.stop());

function resolveAfter(delayMs, value) {
  return new Promise((resolve) => setTimeout(resolve, delayMs, value));
}

async function readStoredSession() {
  return JSON.parse(await device.secureStorage.getItem(SESSION_STORAGE_KEY));
}

async function startTokenRefresh(answerRefresh) {
  Object.assign(device.handlers, {
    "GET /me": () => UNAUTHORIZED,
    "POST /auth/refresh": answerRefresh,
  });
  void device.session.cache.refreshTopics(["organisation"]);
  await jest.advanceTimersByTimeAsync(0);
  delete device.handlers["GET /me"];
}

describe("with an unsent action", () => {
  let postTransaction;

  beforeEach(async () => {
    await device.submitActions([buildDraft()]);
    postTransaction = jest.fn(acceptTransaction);
    device.handlers["POST /transactions"] = postTransaction;
  });

  it.each([
    ["the app returns to the foreground", () => device.session.resume()],
    ["another request gets an answer", () => device.session.cache.refreshTopics(["assets"])],
    ["the app restarts", () => device.restart()],
  ])("sends it at once when %s", async (_description, triggerEvent) => {
    await triggerEvent();
    await jest.advanceTimersByTimeAsync(0);

    expect(postTransaction).toHaveBeenCalledTimes(1);
  });

  it("keeps it when the refresh token has expired", async () => {
    postTransaction.mockReturnValue(UNAUTHORIZED);

    await startTokenRefresh(() => UNAUTHORIZED);

    expect(device.session).toBeNull();
    expect(device.listQueuedActions()).toMatchObject([{ state: "pending" }]);
  });

  it("does not send it as another member", async () => {
    await device.runtime.signIn(buildSession(member));
    await jest.advanceTimersByTimeAsync(60_000);

    expect(postTransaction).not.toHaveBeenCalled();
  });

  it("sends it when its member signs in again", async () => {
    await device.runtime.signOut();

    await device.runtime.signIn(buildSession(admin));
    await jest.advanceTimersByTimeAsync(0);

    expect(postTransaction).toHaveBeenCalledTimes(1);
  });
});

it("deletes the tokens and the cache on sign-out", async () => {
  await device.session.suspend();

  await device.runtime.signOut();
  await jest.advanceTimersByTimeAsync(60_000);

  expect([...device.secureStorage.entries, ...device.cacheStorage.entries]).toEqual([]);
});

it("stores refreshed tokens", async () => {
  await startTokenRefresh(() => ({ ...buildSession(), refreshToken: "rotated" }));

  expect((await readStoredSession()).refreshToken).toBe("rotated");
});

it.each([
  ["success", buildSession(admin)],
  ["rejection", UNAUTHORIZED],
])("ignores the late %s of the previous session's refresh", async (_description, response) => {
  await startTokenRefresh(() => resolveAfter(1000, response));

  await device.runtime.signIn(buildSession(member));
  await jest.advanceTimersByTimeAsync(1000);

  expect((await readStoredSession()).member).toEqual(member);
});

it("keeps a sign-in that begins during a slow sign-out", async () => {
  jest.spyOn(device.secureStorage, "removeItem").mockImplementationOnce(() => resolveAfter(1000));

  void device.runtime.signOut();
  void device.runtime.signIn(buildSession(member));
  await jest.advanceTimersByTimeAsync(1000);

  expect(device.session.owner.id).toBe(member.id);
});

it("is signed out when a replacement session cannot be stored", async () => {
  jest.spyOn(device.secureStorage, "setItem").mockRejectedValue(new Error("keychain error"));

  await expect(device.runtime.signIn(buildSession(member))).rejects.toThrow("keychain error");

  expect(device.session).toBeNull();
});

it("starts signed out when the stored session is unreadable", async () => {
  jest.spyOn(device.secureStorage, "getItem").mockRejectedValue(new Error("decryption failed"));

  await device.restart();

  expect(device.session).toBeNull();
});
