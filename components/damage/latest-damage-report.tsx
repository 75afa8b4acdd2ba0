import type { ReactNode } from "react";
import { useAssetReports } from "@/hooks/use-damage-reports";
import type { Asset } from "@/libs/api/types";
import { ReportDetails } from "./report-details";

/** Shows in the action sheet what is already known, so that a fault is not reported twice. */
export function LatestDamageReport({ asset }: { asset: Asset }): ReactNode {
  const report = useAssetReports(asset).at(-1);
  return report && <ReportDetails report={report} />;
}
