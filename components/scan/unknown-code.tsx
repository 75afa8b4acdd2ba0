import { router } from "expo-router";
import type { ReactNode } from "react";
import { AssetLoadingState } from "@/components/assets/asset-list-states";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { IconTile } from "@/components/ui/icon-tile";
import { Column, Row } from "@/components/ui/layout";
import { useAssetLoadState } from "@/hooks/use-assets";
import { useIsAdmin } from "@/hooks/use-identity";
import { useIsOnline } from "@/hooks/use-sync-status";
import type { ScannedCode } from "@/libs/scan/scanned-code";

function openAssetForm({ tagCode, codeFormat }: ScannedCode): void {
  // `useLocalSearchParams` decodes once more than the router encodes, which would change a tag with "%" in it.
  router.push({
    pathname: "/asset-form",
    params: { tagCode: encodeURIComponent(tagCode), codeFormat },
  });
}

export function UnknownCode({
  code,
  onDismiss,
}: {
  code: ScannedCode;
  onDismiss: () => void;
}): ReactNode {
  const isAdmin = useIsAdmin();
  const isOnline = useIsOnline();
  if (!useAssetLoadState().isLoaded) return <AssetLoadingState />;

  return (
    <>
      <Row gap={12}>
        <IconTile icon="help" tone="orange" size={52} />
        <Column isFlexible>
          <AppText role="heading" variant="section">
            Not registered
          </AppText>
          <AppText variant="caption" color="secondaryText" numberOfLines={2}>
            {code.tagCode}
          </AppText>
        </Column>
      </Row>
      <AppText color="secondaryText">
        {isAdmin
          ? "No asset has this code yet."
          : "No asset has this code. Ask an admin to add it."}
        {!isOnline && " If it was added while you were offline, it will appear when you reconnect."}
      </AppText>
      {isAdmin && (
        <Button label="Create asset with this code" onPress={() => openAssetForm(code)} />
      )}
      <Button label="Scan another" variant="secondary" onPress={onDismiss} />
    </>
  );
}
