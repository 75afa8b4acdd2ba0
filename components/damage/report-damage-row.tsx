import type { ReactNode } from "react";
import { SettingsTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { ACTION_LABELS } from "@/libs/actions/action-messages";

export function ReportDamageRow({ onPress }: { onPress: () => void }): ReactNode {
  return (
    <ListRow
      title={ACTION_LABELS.damage}
      leading={<SettingsTile icon="alert" color="orange" />}
      onPress={onPress}
    />
  );
}
