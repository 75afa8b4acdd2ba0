import { beforeEach, expect, it, onTestFinished } from "vitest";
import { createClient } from "../../../../test/client.ts";
import {
  createAsset,
  createKiosk,
  fetchHistory,
  postTransaction,
} from "../../../../test/factories.ts";
import {
  createOrganisationWithKiosk,
  MEMBER_PIN,
  postPin,
} from "../../../../test/kiosk-factories.ts";
import { testServer } from "../../../../test/test-server.ts";

let admin, kiosk, asset;

beforeEach(async () => {
  ({ admin, kiosk } = await createOrganisationWithKiosk());
  asset = await createAsset(admin);
});

function listWrongPins(pinCount) {
  return Array.from({ length: pinCount }, (_, index) => String(1000 + index));
}

function postWrongPins(pinCount) {
  return Promise.all(listWrongPins(pinCount).map((pin) => postPin(kiosk, pin)));
}

function postCheckOut(kioskPin) {
  return postTransaction(kiosk, { assetId: asset.id, type: "check_out", kioskPin });
}

it("accepts the correct PIN after nine wrong ones", async () => {
  await postWrongPins(9);

  expect((await postPin(kiosk, MEMBER_PIN)).status).toBe(200);
});

it("answers 429 to the correct PIN after ten wrong ones", async () => {
  await postWrongPins(10);

  const response = await postPin(kiosk, MEMBER_PIN);

  expect(response.status).toBe(429);
  expect(Number(response.headers["retry-after"])).toBeGreaterThan(0);
});

it("does not reset the count on a correct PIN", async () => {
  await postWrongPins(9);
  await postPin(kiosk, MEMBER_PIN);
  await postPin(kiosk, "0000");

  expect((await postPin(kiosk, "0001")).status).toBe(429);
});

it("counts wrong PINs sent with transactions", async () => {
  await Promise.all(listWrongPins(10).map(postCheckOut));

  expect((await postPin(kiosk, MEMBER_PIN)).status).toBe(429);
});

it("stores nothing for a transaction while throttled", async () => {
  await postWrongPins(10);

  expect((await postCheckOut(MEMBER_PIN)).status).toBe(429);
  expect(await fetchHistory(admin)).toEqual([]);
});

it("counts one wrong PIN once, however many queued actions repeat it", async () => {
  await Promise.all(Array(15).fill("0000").map(postCheckOut));

  expect((await postCheckOut(MEMBER_PIN)).status).toBe(201);
});

it("does not throttle the organisation's other kiosks", async () => {
  await postWrongPins(10);

  expect((await postPin(await createKiosk(admin), MEMBER_PIN)).status).toBe(200);
});

it("checks exactly ten of 40 parallel guesses on two server processes", async () => {
  const secondServer = await testServer.spawnProcess();
  onTestFinished(() => secondServer.stop());
  const clients = [kiosk, createClient(kiosk, secondServer.url)];

  const responses = await Promise.all(
    listWrongPins(40).map((pin, index) => postPin(clients[index % 2], pin)),
  );

  expect(responses.filter(({ status }) => status === 422)).toHaveLength(10);
  expect(responses.filter(({ status }) => status === 429)).toHaveLength(30);
});
