import type { ReactNode } from "react";
import { SettingsTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { useDateFormatter } from "@/hooks/use-clock";
import { useCsvExport } from "@/hooks/use-csv-export";

export function ExportAssetsRow(): ReactNode {
  const { exportCsv, isPending } = useCsvExport("/assets/export");
  const { today } = useDateFormatter();
  return (
    <ListRow
      title="Export assets"
      leading={<SettingsTile icon="tray-arrow-up" color="green" />}
      trailing={null}
      isLoading={isPending}
      onPress={() => exportCsv({ fileName: `assets-${today}.csv` })}
    />
  );
}
