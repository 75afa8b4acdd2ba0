import { isUnsentAction } from "@/libs/sync/queued-action";
import { formatCount } from "@/libs/text";
import { useUnsentPhotos } from "./use-photo-runtime";
import { useAppRuntime, useObservable, useSessionRuntime } from "./use-runtime";

/** What the member has saved on this phone that the server lacks, such as "2 actions and 1 photo". */
export function useUnsentSummary(): { unsentCount: number; unsentText: string } {
  const { owner } = useSessionRuntime();
  const actions = useObservable(useAppRuntime().queue.actions);
  const actionCount = actions.filter(
    (action) => action.owner.id === owner.id && isUnsentAction(action),
  ).length;
  const photoCount = useUnsentPhotos().length;

  const parts = [
    actionCount > 0 && formatCount(actionCount, "action"),
    photoCount > 0 && formatCount(photoCount, "photo"),
  ];
  return { unsentCount: actionCount + photoCount, unsentText: parts.filter(Boolean).join(" and ") };
}
