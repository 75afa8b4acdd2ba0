import type { ActionType } from "@domain/transactions";
import type { ReactNode } from "react";
import { AssetDamageReports } from "@/components/damage/asset-damage-reports";
import { ReportDamageRow } from "@/components/damage/report-damage-row";
import { PrintLabelRow } from "@/components/labels/print-label-row";
import { AssetLocationCard } from "@/components/map/asset-location-card";
import { AssetReservations } from "@/components/reservations/asset-reservations";
import { Column } from "@/components/ui/layout";
import { ListGroup } from "@/components/ui/list-group";
import { Section } from "@/components/ui/section";
import { useIsAdmin } from "@/hooks/use-identity";
import type { Asset } from "@/libs/api/types";
import { AssetFields } from "./asset-fields";
import { AssetHeading } from "./asset-heading";
import { CustodyCard } from "./custody-card";
import { RestoreRow, RetireRow } from "./retirement-rows";

/** Everything on Asset detail above the history rows. */
export function AssetOverview({
  asset,
  onAction,
}: {
  asset: Asset;
  onAction: (type: ActionType) => void;
}): ReactNode {
  const isAdmin = useIsAdmin();
  const isRetired = asset.status === "retired";

  return (
    <Column gap={12}>
      <AssetHeading asset={asset} />
      <CustodyCard asset={asset} onAction={onAction} />
      <AssetDamageReports asset={asset} />
      <AssetLocationCard asset={asset} />
      <AssetReservations asset={asset} />
      <Section title="Details">
        <AssetFields asset={asset} />
        <ListGroup>
          {!isRetired && <ReportDamageRow onPress={() => onAction("damage")} />}
          {isAdmin && !isRetired && <PrintLabelRow asset={asset} />}
          {isAdmin && (isRetired ? <RestoreRow asset={asset} /> : <RetireRow asset={asset} />)}
        </ListGroup>
      </Section>
      <Section title="History" />
    </Column>
  );
}
