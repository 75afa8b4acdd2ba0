import { atom, useAtomValue } from "jotai";
import type { Member } from "@/libs/api/types";
import { indexById } from "@/libs/grouping";
import { syncedMembersAtom } from "@/libs/sync/atoms";

const memberItemsAtom = atom((get) => get(syncedMembersAtom).items);
const membersAtom = atom((get) =>
  [...(get(memberItemsAtom) ?? [])].sort((first, second) =>
    first.displayName.localeCompare(second.displayName),
  ),
);
const membersByIdAtom = atom((get) => indexById(get(membersAtom)));

/** Every member by name, deactivated ones included. */
export function useMembers(): Member[] {
  return useAtomValue(membersAtom);
}

export function useMembersById(): Map<string, Member> {
  return useAtomValue(membersByIdAtom);
}

export function useMember(memberId: string | null | undefined): Member | undefined {
  return useMembersById().get(memberId ?? "");
}
