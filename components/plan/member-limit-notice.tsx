import { getRemainingCapacity } from "@domain/plans";
import type { ReactNode } from "react";
import { FormFailureNotice } from "@/components/ui/form-fields";
import { useOrganisation } from "@/hooks/use-identity";
import { usePlanUsage } from "@/hooks/use-plan-usage";
import { PLAN_NAMES } from "@/libs/plan-names";

/** The upgrade prompt, while the plan has no room for `addedCount` more members. */
export function MemberLimitNotice({ addedCount = 1 }: { addedCount?: number }): ReactNode {
  const { plan, memberLimit } = useOrganisation();
  const remainingCount = getRemainingCapacity(memberLimit, usePlanUsage().memberCount);
  if (addedCount <= remainingCount) return null;

  const subject = remainingCount === 0 ? "no one else" : `only ${remainingCount} more`;
  const message = `${PLAN_NAMES[plan]} allows ${memberLimit} active members, so ${subject} can join.`;
  return <FormFailureNotice failure={{ message, isPlanLimit: true }} />;
}
