import { getDayEnd } from "@domain/calendar-dates";
import { limitDueAt } from "@domain/reservations";
import { useRef } from "react";
import { createActionDraft, type ActionFields } from "@/libs/actions/action-drafts";
import { describeCompletedAction } from "@/libs/actions/action-messages";
import type { Asset, Member } from "@/libs/api/types";
import { showError, showSuccess } from "@/libs/feedback";
import type { ActionDraft } from "@/libs/sync/queued-action";
import { useAssetRules } from "./use-asset-rules";
import type { CheckOutTerms } from "./use-check-out-terms";
import { useCurrentMember, useOrganisation } from "./use-identity";
import { useLocationFix } from "./use-location-fix";
import { useMembersById } from "./use-members";
import { useSessionRuntime } from "./use-runtime";
import { useIsOnline } from "./use-sync-status";

/** Each promise resolves with true once its actions are stored in the queue. */
export interface AssetActions {
  checkOut: (assets: Asset[], terms: CheckOutTerms) => Promise<boolean>;
  checkIn: (assets: Asset[], notes?: string) => Promise<boolean>;
  handOff: (assets: Asset[], toMemberId: string) => Promise<boolean>;
  createDraft: (asset: Asset, fields: ActionFields) => ActionDraft;
  submitDrafts: (drafts: ActionDraft[], successMessage: string) => Promise<boolean>;
}

interface AssetActionsOptions {
  /** True from the moment that an action becomes likely, so that the GPS fix starts early. */
  shouldLocate: boolean;
  onSaved: (assetIds: string[]) => void;
}

/** The one path of every action, online or offline: write to the queue, then show the result. */
export function useAssetActions({ shouldLocate, onSaved }: AssetActionsOptions): AssetActions {
  const { sender } = useSessionRuntime();
  const actor = useCurrentMember();
  const { timeZone } = useOrganisation();
  const membersById = useMembersById();
  const { getNextReservation } = useAssetRules();
  const isOnline = useIsOnline();
  const locationFix = useLocationFix(shouldLocate);
  // State would update too late to stop the second tap of a double tap.
  const isSavingRef = useRef(false);

  const createDraft = (asset: Asset, fields: ActionFields): ActionDraft =>
    createActionDraft(asset, actor.id, fields);
  const findOtherMember = (memberId: string): Member | undefined =>
    memberId === actor.id ? undefined : membersById.get(memberId);

  async function submitDrafts(drafts: ActionDraft[], successMessage: string): Promise<boolean> {
    if (isSavingRef.current) return false;
    isSavingRef.current = true;
    try {
      await sender.submitActions(drafts, { coordinates: locationFix.waitForCoordinates() });
    } catch {
      showError(
        "That was not saved",
        "This phone could not store it. Free some space and try again.",
      );
      return false;
    } finally {
      isSavingRef.current = false;
    }
    showSuccess(successMessage, isOnline ? undefined : "Saved on this phone until you reconnect");
    onSaved(drafts.map(({ request }) => request.assetId));
    return true;
  }

  return {
    createDraft,
    submitDrafts,
    checkOut(assets, { memberId, jobNumber, dueDate, notes }) {
      const requestedDueAt = dueDate && getDayEnd(dueDate, timeZone);
      const drafts = assets.map((asset) => {
        const dueAt = limitDueAt(requestedDueAt, getNextReservation(asset, memberId));
        return createDraft(asset, {
          type: "check_out",
          toMemberId: memberId,
          jobNumber,
          notes,
          dueAt,
        });
      });
      return submitDrafts(
        drafts,
        describeCompletedAction("check_out", assets, findOtherMember(memberId)),
      );
    },
    checkIn(assets, notes) {
      const drafts = assets.map((asset) => createDraft(asset, { type: "check_in", notes }));
      return submitDrafts(drafts, describeCompletedAction("check_in", assets));
    },
    handOff(assets, toMemberId) {
      const movedAssets = assets.filter(({ holderId }) => holderId !== toMemberId);
      const drafts = movedAssets.map((asset) =>
        createDraft(asset, { type: "handoff", toMemberId }),
      );
      return submitDrafts(
        drafts,
        describeCompletedAction("handoff", movedAssets, findOtherMember(toMemberId)),
      );
    },
  };
}
