import axios from "axios";
import { NetworkError } from "../errors";
import { createTransport } from "../transport";

jest.useFakeTimers();

function sendRequest(adapter) {
  axios.defaults.adapter = adapter;
  return createTransport("http://api.test")({ method: "get", url: "/assets" });
}

function receiveResponse(status, data, contentType = "application/json") {
  return sendRequest(async () => ({ status, data, headers: { "content-type": contentType } }));
}

it("resolves with the response body", async () => {
  expect(await receiveResponse(200, '{"items":[]}')).toEqual({ items: [] });
});

it("rejects with the status, code and details of an API error", async () => {
  const body = { code: "stale_action", message: "stale", details: { holderId: null } };

  await expect(receiveResponse(409, JSON.stringify(body))).rejects.toMatchObject({
    status: 409,
    ...body,
  });
});

it.each([
  ["a Wi-Fi sign-in page", 200, "text/html; charset=utf-8"],
  ["a proxy's error page", 502, "text/html"],
  ["a proxy's plain 404", 404, "text/plain"],
])("treats %s as no answer", async (_description, status, contentType) => {
  await expect(receiveResponse(status, "Unavailable", contentType)).rejects.toBeInstanceOf(
    NetworkError,
  );
});

it("gives the adapter a timeout of 15 s, and treats its expiry as no answer", async () => {
  const onError = jest.fn();
  sendRequest(
    ({ timeout }) =>
      new Promise((_resolve, reject) => setTimeout(reject, timeout, new Error("timeout"))),
  ).catch(onError);

  await jest.advanceTimersByTimeAsync(14_999);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(onError).toHaveBeenCalledWith(expect.any(NetworkError));
});
