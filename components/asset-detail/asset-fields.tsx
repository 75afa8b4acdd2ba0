import type { ReactNode } from "react";
import { AppText } from "@/components/ui/app-text";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { useDateFormatter } from "@/hooks/use-clock";
import type { Asset } from "@/libs/api/types";

export function AssetFields({ asset }: { asset: Asset }): ReactNode {
  const formatter = useDateFormatter();
  return (
    <ListGroup>
      <ListRow title="Tag" value={asset.tagCode} />
      {asset.serial && <ListRow title="Serial" value={asset.serial} />}
      {asset.category && <ListRow title="Category" value={asset.category} />}
      <ListRow title="Added" value={formatter.formatDate(formatter.getDate(asset.createdAt))} />
      {asset.notes && (
        <ListRow title="Notes">
          <AppText variant="callout" color="secondaryText" selectable>
            {asset.notes}
          </AppText>
        </ListRow>
      )}
    </ListGroup>
  );
}
