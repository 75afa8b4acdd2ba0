import { HEARTBEAT_INTERVAL_MS, UNAUTHORIZED_CLOSE_CODE } from "@domain/realtime";
import { installFakeSocket } from "@/test/fake-api";
import { LiveUpdates } from "../live-updates";

jest.useFakeTimers();

let sockets;
let cache;
let onReconnect;
let liveUpdates;

function receiveMessage(message) {
  sockets.at(-1).onmessage({ data: JSON.stringify(message) });
}

beforeEach(() => {
  sockets = installFakeSocket();
  cache = { refreshTopics: jest.fn(), hasFailedQuery: () => false };
  onReconnect = jest.fn();
  liveUpdates = new LiveUpdates({
    apiUrl: "http://api.test",
    cache,
    getAccessToken: () => "access",
    isOnline: () => true,
    onReconnect,
  });
  liveUpdates.start();
});

afterEach(() => liveUpdates.stop());

it("polls every 15 s while the socket is down", () => {
  jest.advanceTimersByTime(45_000);

  expect(cache.refreshTopics).toHaveBeenCalledTimes(3);
});

it("refreshes every topic and reports the reconnection when the socket is ready", () => {
  receiveMessage({ type: "ready" });

  expect(cache.refreshTopics.mock.calls).toEqual([[]]);
  expect(onReconnect).toHaveBeenCalledTimes(1);
});

it("sends a request, which renews the token, when the socket is unauthorized", () => {
  sockets[0].onclose({ code: UNAUTHORIZED_CLOSE_CODE });

  expect(cache.refreshTopics).toHaveBeenCalledWith(["organisation"]);
});

it("leaves no timer after stop", () => {
  sockets[0].onclose({ code: 1006 });

  liveUpdates.stop();

  expect(jest.getTimerCount()).toBe(0);
});

describe("with a ready socket", () => {
  beforeEach(() => {
    receiveMessage({ type: "ready" });
    cache.refreshTopics.mockClear();
  });

  it("refreshes only the pushed topics", () => {
    receiveMessage({ type: "changed", topics: ["assets"] });
    jest.advanceTimersByTime(15_000);

    expect(cache.refreshTopics.mock.calls).toEqual([[["assets"]]]);
  });

  it("polls while a query has failed", () => {
    cache.hasFailedQuery = () => true;

    jest.advanceTimersByTime(15_000);

    expect(cache.refreshTopics).toHaveBeenCalledTimes(1);
  });

  it("checks once a minute for a change that was never pushed", () => {
    for (let elapsedMs = 0; elapsedMs < 60_000; elapsedMs += HEARTBEAT_INTERVAL_MS) {
      jest.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
      receiveMessage({ type: "heartbeat" });
    }

    expect(cache.refreshTopics.mock.calls).toEqual([[["assets", "members", "reservations"]]]);
  });

  it("opens a new socket when the heartbeats stop", () => {
    jest.advanceTimersByTime(3 * HEARTBEAT_INTERVAL_MS);

    expect(sockets).toHaveLength(2);
  });
});
