import { useAtomValue } from "jotai";
import type { Identity, Member, Organisation } from "@/libs/api/types";
import { identityAtom } from "@/libs/sync/atoms";

/** Null when signed out. */
export function useIdentity(): Identity | null {
  return useAtomValue(identityAtom);
}

export function useOrganisation(): Organisation {
  const identity = useIdentity();
  if (!identity) throw new Error("useOrganisation was called without a session");
  return identity.organisation;
}

export function useCurrentMember(): Member {
  const member = useIdentity()?.member;
  if (!member) throw new Error("useCurrentMember was called without a member session");
  return member;
}

export function useIsAdmin(): boolean {
  return useIdentity()?.member?.role === "admin";
}
