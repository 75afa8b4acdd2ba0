import { isOutOfService } from "@domain/damage";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { TextButton } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { Notice } from "@/components/ui/notice";
import { Section } from "@/components/ui/section";
import { SkeletonList } from "@/components/ui/skeleton";
import { useAssetReports, useUnresolvedReports } from "@/hooks/use-damage-reports";
import { useIsAdmin } from "@/hooks/use-identity";
import { describeError } from "@/libs/api/error-messages";
import type { Asset } from "@/libs/api/types";
import { REPORT_STATUS_STYLES } from "@/libs/damage/reports";
import { ReportDetails } from "./report-details";

function LoadingState(): ReactNode {
  const { error, refetch } = useUnresolvedReports();
  if (!error) return <SkeletonList rowCount={1} />;
  return (
    <Notice
      tone="grey"
      message={describeError(error)}
      action={{ label: "Retry", onPress: refetch }}
    />
  );
}

function DamageSection({ asset }: { asset: Asset }): ReactNode {
  const isAdmin = useIsAdmin();
  const reports = useAssetReports(asset);
  const queueButton = isAdmin && (
    <TextButton label="Repair queue" onPress={() => router.navigate("/admin/repairs")} />
  );

  return (
    <Section title="Damage" action={queueButton}>
      {reports.length === 0 && <LoadingState />}
      {reports.map((report) => (
        <Card key={report.id}>
          <ReportDetails
            report={report}
            trailing={<Chip {...REPORT_STATUS_STYLES[report.status]} />}
          />
        </Card>
      ))}
    </Section>
  );
}

/** The unresolved reports on Asset detail. It shows nothing for an asset that is in service. */
export function AssetDamageReports({ asset }: { asset: Asset }): ReactNode {
  return isOutOfService(asset) && <DamageSection asset={asset} />;
}
