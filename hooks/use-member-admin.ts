import { isLastAdmin } from "@domain/accounts";
import { useQuery, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import { useMemo } from "react";
import type { Asset, Member } from "@/libs/api/types";
import { showSuccess } from "@/libs/feedback";
import { groupItems } from "@/libs/grouping";
import type { Invite } from "@/libs/members/directory";
import { MEMBER_ERROR_MESSAGES } from "@/libs/members/member-messages";
import { syncedMembersAtom } from "@/libs/sync/atoms";
import { queryKeys } from "@/libs/sync/query-keys";
import { useApiMutation } from "./use-api-mutation";
import { useAssets } from "./use-assets";
import { useMembers } from "./use-members";
import { useApi, useSessionRuntime } from "./use-runtime";

interface MembersQuery {
  data: Member[] | undefined;
  error: Error | null;
  refetch: () => Promise<void>;
}

/** The synced members in the shape that `QueryContent` takes. */
export function useMembersQuery(): MembersQuery {
  const session = useSessionRuntime();
  const members = useMembers();
  const { items, error } = useAtomValue(syncedMembersAtom);
  return { data: items && members, error, refetch: () => session.syncSession() };
}

export function useIsLastAdmin(memberId: string): boolean {
  return isLastAdmin(memberId, useMembers());
}

export function useInvites(): UseQueryResult<Invite[]> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.invites,
    queryFn: async () => (await api.get("/invites")).items,
  });
}

export function useAssetsByHolderId(): Map<string | null, Asset[]> {
  const assets = useAssets();
  return useMemo(() => groupItems(assets, ({ holderId }) => holderId), [assets]);
}

type MemberChanges = Partial<Pick<Member, "role" | "active"> & { kioskPin: null }>;

export function useMemberUpdate(
  memberId: string,
  describeResult: (member: Member) => string,
): UseMutationResult<Member, Error, MemberChanges> {
  const api = useApi();
  return useApiMutation({
    mutationFn: (body: MemberChanges) =>
      api.patch("/members/{id}", { path: { id: memberId }, body }),
    topics: ["members", "organisation", "invites", "reservations"],
    errorMessages: MEMBER_ERROR_MESSAGES,
    onSuccess: (member) => showSuccess(describeResult(member)),
  });
}
