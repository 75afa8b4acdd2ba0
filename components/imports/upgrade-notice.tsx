import { router } from "expo-router";
import type { ReactNode } from "react";
import { Notice } from "@/components/ui/notice";
import { useOrganisation } from "@/hooks/use-identity";
import { PLAN_NAMES } from "@/libs/plan-names";
import { formatCount } from "@/libs/text";

/** States the plan's asset limit, then `advice`. */
export function UpgradeNotice({ advice }: { advice: string }): ReactNode {
  const { plan, assetLimit } = useOrganisation();
  if (assetLimit === null) return null;
  return (
    <Notice
      tone="blue"
      message={`${PLAN_NAMES[plan]} holds ${formatCount(assetLimit, "asset")}. ${advice}`}
      action={{ label: "Upgrade", onPress: () => router.push("/admin/plan") }}
    />
  );
}
