import { findRejection } from "@domain/action-rules";
import { canManageReservation } from "@domain/reservations";
import { useRef } from "react";
import { createActionDraft, type ActionFields } from "@/libs/actions/action-drafts";
import { describeCompletedAction } from "@/libs/actions/action-messages";
import type { Asset, Member, Reservation } from "@/libs/api/types";
import { showError, showSuccess } from "@/libs/feedback";
import { formatShortName } from "@/libs/member-names";
import { getDueAt } from "@/libs/reservations/due-dates";
import type { ActionDraft } from "@/libs/sync/queued-action";
import { useAssetRules } from "./use-asset-rules";
import { useAssetsById } from "./use-assets";
import type { CheckOutTerms } from "./use-check-out-terms";
import { useDateFormatter } from "./use-clock";
import { useCurrentMember } from "./use-identity";
import { useLocationFix } from "./use-location-fix";
import { useMembersById } from "./use-members";
import { useReservationCancellation } from "./use-reservation-cancellation";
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
  const formatter = useDateFormatter();
  const assetsById = useAssetsById();
  const membersById = useMembersById();
  const { getCurrentReservation, listReservations } = useAssetRules();
  const { offerRelease } = useReservationCancellation();
  const isOnline = useIsOnline();
  const locationFix = useLocationFix(shouldLocate);
  // State would update too late to stop the second tap of a double tap.
  const isSavingRef = useRef(false);

  const createDraft = (asset: Asset, fields: ActionFields): ActionDraft =>
    createActionDraft(asset, actor.id, fields);
  const findOtherMember = (memberId: string): Member | undefined =>
    memberId === actor.id ? undefined : membersById.get(memberId);

  /** Returns the holder's reservation that a check-in leaves unfinished, if the actor can release it. */
  function findReleasableReservation({ request }: ActionDraft): Reservation | undefined {
    const asset = assetsById.get(request.assetId);
    const reservation = asset && getCurrentReservation(asset);
    if (request.type !== "check_in" || !reservation) return undefined;
    const isReleasable =
      reservation.memberId === asset.holderId && canManageReservation(reservation, actor);
    return isReleasable ? reservation : undefined;
  }

  function isHandoffBlocked(asset: Asset, toMemberId: string): boolean {
    const context = { asset, actor, reservation: getCurrentReservation(asset) };
    return (
      findRejection(context, { type: "handoff", toMemberId, at: formatter.now }) ===
      "asset_reserved"
    );
  }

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

    // Releasing needs a connection. Offline, the Reservations tab offers it later.
    const releasable = drafts.flatMap((draft) => findReleasableReservation(draft) ?? []);
    if (isOnline && releasable.length > 0) void offerRelease(releasable);
    return true;
  }

  return {
    createDraft,
    submitDrafts,
    checkOut(assets, { memberId, jobNumber, dueDate, notes }) {
      const drafts = assets.map((asset) => {
        const dueAt = getDueAt({ dueDate, memberId }, listReservations(asset), formatter);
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
    async handOff(assets, toMemberId) {
      const movedAssets = assets.filter(({ holderId }) => holderId !== toMemberId);
      const blockedAsset = movedAssets.find((asset) => isHandoffBlocked(asset, toMemberId));
      if (blockedAsset) {
        const reserver = membersById.get(getCurrentReservation(blockedAsset)?.memberId ?? "");
        showError(
          `${blockedAsset.name} is reserved`,
          `Right now, only ${formatShortName(reserver)} can take it.`,
        );
        return false;
      }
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
