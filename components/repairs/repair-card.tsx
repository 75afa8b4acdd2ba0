import type { ReactNode } from "react";
import { AssetThumbnail } from "@/components/assets/asset-thumbnail";
import { ReportDetails } from "@/components/damage/report-details";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { Column, Row } from "@/components/ui/layout";
import { Touchable } from "@/components/ui/touchable";
import type { Asset } from "@/libs/api/types";
import { REPORT_STATUS_STYLES, type DamageReport } from "@/libs/damage/reports";
import { openAsset } from "@/libs/navigation";
import { joinDetails } from "@/libs/text";

interface RepairCardProps {
  report: DamageReport;
  asset: Asset;
  /** The card's last part: its buttons, or its resolution. */
  children: ReactNode;
}

export function RepairCard({ report, asset, children }: RepairCardProps): ReactNode {
  return (
    <Card testID="repair-card" style={{ marginBottom: 10 }}>
      <Touchable onPress={() => openAsset(asset.id)}>
        <Row gap={12}>
          <AssetThumbnail asset={asset} size={44} />
          <Column isFlexible>
            <AppText variant="row" numberOfLines={2}>
              {asset.name}
            </AppText>
            <AppText variant="caption" color="secondaryText" numberOfLines={1}>
              {joinDetails(asset.tagCode, asset.category)}
            </AppText>
          </Column>
          <Chip {...REPORT_STATUS_STYLES[report.status]} />
        </Row>
      </Touchable>
      <ReportDetails report={report} />
      {children}
    </Card>
  );
}
