import { buildSession } from "@/test/builders";
import { buildErrorResponse } from "@/test/fake-api";
import { buildDraft } from "@/test/queued-actions";
import { acceptTransaction, startTestDevice } from "@/test/test-device";

jest.useFakeTimers();

let device;
let postTransaction;

async function startDevice(storedSession) {
  device = await startTestDevice({ storedSession });
  postTransaction = jest.fn(acceptTransaction);
  device.handlers["POST /transactions"] = postTransaction;
}

afterEach(() => device.session.stop());

describe("in a member's session", () => {
  beforeEach(() => startDevice(buildSession()));

  it.each([408, 429, 500, 503])(
    "retries status %i before it sends the next action",
    async (status) => {
      const [first, second] = [buildDraft(), buildDraft()];
      postTransaction.mockReturnValueOnce(buildErrorResponse(status, "temporary"));

      await device.submitActions([first, second]);
      await jest.advanceTimersByTimeAsync(1000);

      expect(device.listSentBodies()).toMatchObject([first.request, first.request, second.request]);
      expect(device.listQueuedActions()).toEqual([]);
    },
  );

  it("doubles the delay between attempts, each with a new sentAt", async () => {
    const randomSpy = jest.spyOn(Math, "random").mockReturnValue(1);
    postTransaction.mockRejectedValue(new Error("network error"));
    const startMs = Date.now();

    await device.submitActions([buildDraft()]);
    await jest.advanceTimersByTimeAsync(10_000);
    randomSpy.mockRestore();

    expect(device.listSentBodies().map(({ sentAt }) => Date.parse(sentAt) - startMs)).toEqual([
      0, 1000, 3000, 7000,
    ]);
  });

  it("sets a new sentAt after a slow token refresh", async () => {
    postTransaction.mockReturnValueOnce(buildErrorResponse(401, "unauthorized"));
    device.handlers["POST /auth/refresh"] = () => {
      jest.setSystemTime(Date.now() + 9000);
      return buildSession();
    };

    await device.submitActions([buildDraft()]);

    const [first, second] = device.listSentBodies();
    expect(Date.parse(second.sentAt) - Date.parse(first.sentAt)).toBe(9000);
  });

  it.each([
    [400, "failed"],
    [403, "failed"],
    [404, "failed"],
    [409, "conflict"],
  ])("marks status %i as %s and sends the next action", async (status, state) => {
    const rejectedDraft = buildDraft();
    postTransaction.mockReturnValueOnce(buildErrorResponse(status, "rejected"));

    await device.submitActions([rejectedDraft, buildDraft()]);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(postTransaction).toHaveBeenCalledTimes(2);
    expect(device.listQueuedActions()).toMatchObject([
      { ...rejectedDraft, state, rejection: { status } },
    ]);
  });

  it("reports the rejections of one batch together", async () => {
    postTransaction.mockReturnValue(buildErrorResponse(409, "invalid_transition"));

    await device.submitActions([buildDraft(), buildDraft()]);

    expect(device.session.sender.lastRejectedActions.getValue()).toHaveLength(2);
  });

  it("stores an action at once, and sends it when its coordinates arrive", async () => {
    const coordinates = new Promise((resolve) =>
      setTimeout(resolve, 2000, { lat: 43.6, lng: -79.4 }),
    );

    await device.submitActions([buildDraft()], { coordinates });
    expect(device.queueStorage.entries.size).toBe(1);
    await jest.advanceTimersByTimeAsync(2000);

    expect(device.listSentBodies()).toMatchObject([{ lat: 43.6, lng: -79.4 }]);
  });

  it("sends although secure storage is unreadable", async () => {
    jest.spyOn(device.secureStorage, "getItem").mockRejectedValue(new Error("keychain locked"));

    await device.submitActions([buildDraft()]);

    expect(device.listQueuedActions()).toEqual([]);
  });
});

describe("in a kiosk's session", () => {
  const kioskPin = "482193";
  const hasStoredPin = () => [...device.secureStorage.entries.values()].includes(kioskPin);

  beforeEach(() =>
    startDevice({ ...buildSession(null), kiosk: { id: "kiosk", name: "Tool crib" } }),
  );

  it("keeps the PIN out of the queue", async () => {
    postTransaction.mockRejectedValue(new Error("network error"));

    await device.submitActions([buildDraft()], { kioskPin });

    expect([...device.queueStorage.entries.values()]).toEqual([
      expect.not.stringContaining(`"${kioskPin}"`),
    ]);
  });

  it("sends the PIN after a restart", async () => {
    postTransaction.mockRejectedValueOnce(new Error("network error"));
    await device.submitActions([buildDraft()], { kioskPin });

    await device.restart();

    expect(device.listSentBodies()).toMatchObject([{ kioskPin }, { kioskPin }]);
  });

  it.each([
    ["a transaction", acceptTransaction()],
    ["a conflict", buildErrorResponse(409, "invalid_pin")],
  ])("deletes the PIN when the action is stored as %s", async (_description, response) => {
    postTransaction.mockReturnValue(response);

    await device.submitActions([buildDraft()], { kioskPin });

    expect(hasStoredPin()).toBe(false);
  });

  it("deletes the PIN when the queue write fails", async () => {
    jest.spyOn(device.queueStorage, "multiSet").mockRejectedValue(new Error("disk full"));

    await expect(device.submitActions([buildDraft()], { kioskPin })).rejects.toThrow("disk full");

    expect(hasStoredPin()).toBe(false);
  });
});
