import { router } from "expo-router";
import type { ComponentProps, ReactNode } from "react";
import { ExportAssetsRow } from "@/components/exports/export-assets-row";
import { DigestSwitchRow } from "@/components/reservations/digest-switch-row";
import { SettingsTile } from "@/components/ui/icon-tile";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { useAssets } from "@/hooks/use-assets";
import { useOpenConflictCount } from "@/hooks/use-conflicts";
import { useOpenRepairCount } from "@/hooks/use-damage-reports";
import { usePlanSummary, usePlanUsage } from "@/hooks/use-plan-usage";
import { formatNumber } from "@/libs/text";

interface AdminRowProps extends ComponentProps<typeof SettingsTile> {
  title: string;
  href: string;
  value?: string;
}

function AdminRow({ title, href, value, ...tileProps }: AdminRowProps): ReactNode {
  return (
    <ListRow
      title={title}
      value={value}
      leading={<SettingsTile {...tileProps} />}
      onPress={() => router.push(href)}
    />
  );
}

function formatNonZeroCount(count: number | undefined): string | undefined {
  return count ? formatNumber(count) : undefined;
}

export function AdminSections(): ReactNode {
  const repairCount = useOpenRepairCount();
  const conflictCount = useOpenConflictCount();
  const trackedAssetCount = useAssets().filter(({ trackerId }) => trackerId !== null).length;
  const { memberCount } = usePlanUsage();
  const planSummary = usePlanSummary();

  return (
    <>
      <ListGroup title="Needs attention">
        <AdminRow
          title="Repair queue"
          href="/admin/repairs"
          icon="wrench"
          color="orange"
          value={formatNonZeroCount(repairCount)}
        />
        <AdminRow
          title="Conflicts"
          href="/admin/conflicts"
          icon="sync-alert"
          color="red"
          value={formatNonZeroCount(conflictCount)}
        />
      </ListGroup>
      <ListGroup title="Equipment">
        <AdminRow title="Summary" href="/admin/summary" icon="chart-bar" color="blue" />
        <AdminRow title="Import CSV" href="/admin/import" icon="tray-arrow-down" color="green" />
        <ExportAssetsRow />
        <AdminRow title="Labels" href="/admin/labels" icon="qrcode" color="indigo" />
        <AdminRow
          title="Trackers"
          href="/admin/trackers"
          icon="crosshairs-gps"
          color="teal"
          value={formatNonZeroCount(trackedAssetCount)}
        />
      </ListGroup>
      <ListGroup title="Organisation">
        <AdminRow
          title="Members"
          href="/admin/members"
          icon="account-multiple"
          color="blue"
          value={formatNonZeroCount(memberCount)}
        />
        <AdminRow title="Kiosk mode" href="/admin/kiosks" icon="tablet" color="purple" />
        <AdminRow title="Plan" href="/admin/plan" icon="star" color="grey" value={planSummary} />
        <AdminRow
          title="Name and time zone"
          href="/admin/organisation"
          icon="domain"
          color="indigo"
        />
        <DigestSwitchRow />
      </ListGroup>
    </>
  );
}
