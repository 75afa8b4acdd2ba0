import type { Member } from "@/libs/api/types";
import { isKioskOwner, type QueuedAction, type QueueOwner } from "./queued-action";

/** The device's queue as one session may see it. */
export interface QueueOverview {
  pendingActions: QueuedAction[];
  conflictActions: QueuedAction[];
  /** The session's own failed actions, and those that no other session will send. */
  failedActions: QueuedAction[];
  /** These wait for another owner in the same organisation to sign in. */
  otherOwnerActions: QueuedAction[];
  /** Nothing else about another organisation's actions is shown. */
  otherOrganisationCount: number;
}

function isUnsendable({ owner, state }: QueuedAction, membersById: Map<string, Member>): boolean {
  return isKioskOwner(owner) ? state === "failed" : membersById.get(owner.id)?.active === false;
}

export function getQueueOverview(
  actions: QueuedAction[],
  viewer: QueueOwner,
  membersById: Map<string, Member>,
): QueueOverview {
  const ownActions = actions.filter(({ owner }) => owner.id === viewer.id);
  // The server has stored every conflict, so only its owner still needs to see it.
  const otherActions = actions.filter(
    ({ owner, state }) => owner.id !== viewer.id && state !== "conflict",
  );
  const organisationActions = otherActions.filter(({ owner }) => owner.orgId === viewer.orgId);

  return {
    pendingActions: ownActions.filter(({ state }) => state === "pending"),
    conflictActions: ownActions.filter(({ state }) => state === "conflict"),
    failedActions: [
      ...ownActions.filter(({ state }) => state === "failed"),
      ...organisationActions.filter((action) => isUnsendable(action, membersById)),
    ],
    otherOwnerActions: organisationActions.filter((action) => !isUnsendable(action, membersById)),
    otherOrganisationCount: otherActions.length - organisationActions.length,
  };
}
