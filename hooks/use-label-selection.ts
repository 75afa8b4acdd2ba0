import { atom } from "jotai";

/** The ids of the assets that the Labels screen prints. */
export const labelAssetIdsAtom = atom<string[]>([]);
