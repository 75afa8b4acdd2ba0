import type { ReactNode } from "react";
import { SettingsTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { useOpenLabelPreview } from "@/hooks/use-label-selection";
import type { Asset } from "@/libs/api/types";

export function PrintLabelRow({ asset }: { asset: Asset }): ReactNode {
  const openLabelPreview = useOpenLabelPreview();
  return (
    <ListRow
      title="Print label"
      leading={<SettingsTile icon="qrcode" color="indigo" />}
      onPress={() => openLabelPreview([asset.id])}
    />
  );
}
