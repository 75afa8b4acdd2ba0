import { MAX_BATCH_SIZE } from "@domain/limits";
import { normalizeTagCode } from "@domain/tag-codes";
import { useState } from "react";
import type { Asset } from "@/libs/api/types";
import { playHaptic, showError } from "@/libs/feedback";
import { Observable } from "@/libs/observable";
import { useTagLookup } from "./use-assets";
import { useObservable } from "./use-runtime";

export interface BatchEntry {
  tagCode: string;
  /** Undefined when the code is not registered. */
  asset: Asset | undefined;
}

export interface ScanBatch {
  /** The latest scan first. */
  entries: BatchEntry[];
  /** A code that is already in the batch adds nothing. */
  addCode: (tagCode: string) => void;
  keepEntries: (entries: BatchEntry[]) => void;
}

export function showBatchLimitError(): void {
  showError(
    `You can scan up to ${MAX_BATCH_SIZE} assets at a time`,
    "Finish these, then scan the rest.",
  );
}

export function useScanBatch(): ScanBatch {
  const findAssetByTag = useTagLookup();
  // Not React state: one camera frame can report several codes before the next render.
  const [tagCodes] = useState(() => new Observable<string[]>([]));

  function addCode(tagCode: string): void {
    const currentCodes = tagCodes.getValue();
    if (currentCodes.some((code) => normalizeTagCode(code) === normalizeTagCode(tagCode))) return;
    if (currentCodes.length >= MAX_BATCH_SIZE) return showBatchLimitError();

    playHaptic(findAssetByTag(tagCode) ? "Success" : "Warning");
    tagCodes.setValue([tagCode, ...currentCodes]);
  }

  return {
    entries: useObservable(tagCodes).map((tagCode) => ({
      tagCode,
      asset: findAssetByTag(tagCode),
    })),
    addCode,
    keepEntries: (entries) => tagCodes.setValue(entries.map(({ tagCode }) => tagCode)),
  };
}
