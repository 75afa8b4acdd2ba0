import { listAllowedActions } from "@domain/action-rules";
import { expect, test } from "@playwright/test";
import fc from "fast-check";
import { installFakeSocket } from "@/test/fake-api";
import { callApi, createAsset, createMember, createOrganisation, fetchItems } from "./support/api";
import { FAULTS, SimulatedDevice } from "./support/simulated-device";

const SEED = Number(process.env.PROPERTY_SEED ?? 20_270_109);
const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 12);
const DEVICE_COUNT = 3;
const ASSET_COUNT = 3;

const deviceIndexArbitrary = fc.nat(DEVICE_COUNT - 1);

const stepArbitrary = fc.record({
  kind: fc.oneof(
    { weight: 3, arbitrary: fc.constant("action") },
    { weight: 2, arbitrary: fc.constantFrom("sync", "restart", "toggleConnection") },
  ),
  deviceIndex: deviceIndexArbitrary,
  assetIndex: fc.nat(ASSET_COUNT - 1),
  // Null means the actor. A member's check-out to someone else is refused, which gives a failed action.
  receiverIndex: fc.option(deviceIndexArbitrary, { freq: 2 }),
  isDamage: fc.oneof(
    { weight: 20, arbitrary: fc.constant(false) },
    { weight: 1, arbitrary: fc.constant(true) },
  ),
});

const scenarioArbitrary = fc.record({
  steps: fc.array(stepArbitrary, { maxLength: 60, size: "max" }),
  faultsByDevice: fc.array(fc.array(fc.constantFrom(...FAULTS), { maxLength: 15, size: "max" }), {
    minLength: DEVICE_COUNT,
    maxLength: DEVICE_COUNT,
  }),
});

/** Submits an action that the device's screen offers for the step's asset. */
function submitAction(devices, { deviceIndex, assetIndex, receiverIndex, isDamage }) {
  const device = devices[deviceIndex];
  const asset = device.listAssets()[assetIndex];
  const allowedTypes = listAllowedActions({ asset, actor: device.member });
  const preferredType = receiverIndex === null ? "check_in" : "handoff";
  const custodyType = allowedTypes.includes(preferredType) ? preferredType : allowedTypes[0];
  return device.submitAction(asset, {
    type: isDamage ? "damage" : custodyType,
    toMemberId: devices[receiverIndex ?? deviceIndex].member.id,
    notes: "Simulated",
  });
}

async function runStep(devices, step) {
  const device = devices[step.deviceIndex];
  await device.restartIfCrashed();
  if (step.kind === "action") await submitAction(devices, step);
  if (step.kind === "sync") await device.sync();
  if (step.kind === "restart") await device.restart();
  if (step.kind === "toggleConnection") device.isConnected = !device.isConnected;
}

async function drainQueue(device) {
  Object.assign(device, { faults: [], isConnected: true });
  // An in-flight request may still fail with an injected fault.
  await device.session.sender.flush();
  await device.restartIfCrashed();
  await device.session.sender.flush();
}

/** Asserts that the action has exactly one outcome, and returns it. */
function assertSingleOutcome(device, clientId, history) {
  const rows = history.filter((row) => row.clientId === clientId);
  const queuedAction = device
    .listQueuedActions()
    .find(({ request }) => request.clientId === clientId);
  const outcome = queuedAction?.state ?? "accepted";
  const expectedRows = {
    accepted: [{ actorId: device.member.id, conflict: null }],
    conflict: [{ actorId: device.member.id, conflict: { code: queuedAction?.rejection?.code } }],
    failed: [],
  };

  expect(outcome).not.toBe("pending");
  expect(rows).toMatchObject(expectedRows[outcome]);
  return outcome;
}

async function runScenario({ steps, faultsByDevice }) {
  const admin = await createOrganisation();
  const sessions = [admin, await createMember(admin), await createMember(admin)];
  for (let index = 0; index < ASSET_COUNT; index++)
    await createAsset(admin, { name: `Drill ${index}` });
  const devices = sessions.map((session) => new SimulatedDevice(session));
  await Promise.all(devices.map((device) => device.start()));

  try {
    await Promise.all(devices.map((device) => device.sync()));
    devices.forEach((device, index) => device.faults.push(...faultsByDevice[index]));
    for (const step of steps) await runStep(devices, step);
    await Promise.all(devices.map(drainQueue));
    await Promise.all(devices.map((device) => device.sync()));

    const history = await fetchItems(admin, "/history?limit=200");
    const serverAssets = (await fetchItems(admin, "/assets")).sort((first, second) =>
      first.name.localeCompare(second.name),
    );
    const { totalCount } = await callApi(admin, "GET", "/conflicts");
    expect(totalCount).toBe(history.filter(({ conflict }) => conflict).length);
    for (const device of devices) expect(device.listAssets()).toEqual(serverAssets);

    const outcomes = devices.flatMap((device) =>
      device.submittedIds.map((clientId) => assertSingleOutcome(device, clientId, history)),
    );
    expect(history).toHaveLength(outcomes.filter((outcome) => outcome !== "failed").length);
    return outcomes;
  } finally {
    for (const device of devices) device.stop();
  }
}

test("every action has one outcome and all devices converge, despite faults and restarts", async () => {
  test.slow();
  installFakeSocket();
  const outcomes = [];

  await fc.assert(
    fc.asyncProperty(scenarioArbitrary, async (scenario) => {
      outcomes.push(...(await runScenario(scenario)));
    }),
    { seed: SEED, numRuns: RUN_COUNT, unbiased: true, endOnFailure: true },
  );

  expect(new Set(outcomes)).toEqual(new Set(["accepted", "conflict", "failed"]));
});
