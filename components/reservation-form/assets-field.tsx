import type { BusyPeriod } from "@domain/reservations";
import { useState, type ReactNode } from "react";
import { AssetThumbnail } from "@/components/assets/asset-thumbnail";
import { IconButton } from "@/components/ui/icon-button";
import { IconTile } from "@/components/ui/icon-tile";
import { Column } from "@/components/ui/layout";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { useDateFormatter } from "@/hooks/use-clock";
import { useMembersById } from "@/hooks/use-members";
import type { Asset } from "@/libs/api/types";
import { describeAvailabilityRisk, describeBusyPeriod } from "@/libs/reservations/messages";
import type { Tone } from "@/libs/theme";
import { AssetMultiPicker } from "./asset-multi-picker";
import { FieldMessage } from "./field-message";

interface AssetsFieldProps {
  assets: Asset[];
  reserverId: string;
  /** The assets' busy periods that overlap the chosen range. */
  overlaps: BusyPeriod[];
  error?: string;
  onChange: (assetIds: string[]) => void;
}

export function AssetsField({
  assets,
  reserverId,
  overlaps,
  error,
  onChange,
}: AssetsFieldProps): ReactNode {
  const formatter = useDateFormatter();
  const membersById = useMembersById();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const assetIds = assets.map(({ id }) => id);

  function describeAvailability(asset: Asset): { text: string; tone?: Tone } {
    const lines = overlaps
      .filter(({ assetId }) => assetId === asset.id)
      .map((period) => describeBusyPeriod(period, membersById.get(period.memberId), formatter));
    if (lines.length > 0) return { text: lines.join("\n"), tone: "red" };

    const holder = membersById.get(asset.holderId ?? "");
    const risk = describeAvailabilityRisk(asset, holder, reserverId, formatter.now);
    return risk ? { text: risk, tone: "orange" } : { text: asset.tagCode };
  }

  return (
    <Column gap={6}>
      <ListGroup>
        {assets.map((asset) => {
          const { text, tone } = describeAvailability(asset);
          return (
            <ListRow
              key={asset.id}
              title={asset.name}
              isStrong
              subtitle={text}
              subtitleColor={tone}
              leading={<AssetThumbnail asset={asset} tone={tone} />}
              trailing={
                <IconButton
                  variant="plain"
                  icon="close-circle"
                  label={`Remove ${asset.name}`}
                  onPress={() => onChange(assetIds.filter((id) => id !== asset.id))}
                />
              }
            />
          );
        })}
        <ListRow
          title={assets.length > 0 ? "Add more assets" : "Choose assets"}
          titleColor="primary"
          leading={<IconTile icon="plus" tone="blue" />}
          onPress={() => setIsPickerOpen(true)}
        />
      </ListGroup>
      <FieldMessage error={error} />
      {isPickerOpen && (
        <AssetMultiPicker
          assetIds={assetIds}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Column>
  );
}
