import { buildMember, buildSession, organisation } from "@/test/builders";
import { acceptTransaction, startTestDevice } from "@/test/test-device";
// Phones hold unsent actions in this format across app updates. Never edit the file.
import storedEntries from "./action-queue-v1.json";

jest.useFakeTimers();

const [[storedKey, storedAction]] = Object.entries(storedEntries);
const { owner, request, actorId, assetName } = storedAction;

let device;

beforeEach(async () => {
  const storedSession = {
    ...buildSession(buildMember({ id: owner.id, displayName: owner.name })),
    organisation: { ...organisation, id: owner.orgId },
  };
  device = await startTestDevice({ storedSession });
});

afterEach(() => device.session.stop());

it("writes an action in format v1", async () => {
  await device.submitActions([{ request, actorId, assetName }]);

  expect(JSON.parse(await device.queueStorage.getItem(storedKey))).toEqual(storedAction);
});

it("sends an action that was stored in format v1", async () => {
  await device.queueStorage.setItem(storedKey, JSON.stringify(storedAction));
  device.handlers["POST /transactions"] = acceptTransaction;

  await device.restart();

  expect(device.listSentBodies()).toEqual([{ ...request, sentAt: new Date().toISOString() }]);
});
