import { randomUUID } from "node:crypto";
import { admin } from "./builders";

export function buildQueueOwner({ id, orgId, displayName } = admin) {
  return { id, orgId, name: displayName };
}

export function buildDraft(requestFields = {}) {
  return {
    actorId: admin.id,
    assetName: "Hammer drill",
    request: {
      clientId: randomUUID(),
      assetId: randomUUID(),
      type: "check_out",
      at: new Date().toISOString(),
      ...requestFields,
    },
  };
}

export function buildQueuedAction(actor, { request = {}, ...fields } = {}) {
  return {
    ...buildDraft(request),
    actorId: actor.id,
    owner: buildQueueOwner(actor),
    sequence: 1,
    state: "pending",
    rejection: null,
    ...fields,
  };
}

/** The `state` and `rejection` of an action that the server answered with `status`. */
export function buildRejectionFields(status, code, details = {}) {
  return {
    state: status === 409 ? "conflict" : "failed",
    rejection: { status, code, message: code, details: { code, ...details } },
  };
}

export function buildQueueEntries(actions) {
  return actions.map((action, index) => [
    `action-queue.v1.${action.request.clientId}`,
    JSON.stringify({ ...action, sequence: index + 1 }),
  ]);
}
