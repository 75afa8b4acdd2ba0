import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SyncBanner } from "@/components/sync/sync-banner";
import { AppText } from "@/components/ui/app-text";
import { Column, Row } from "@/components/ui/layout";
import { ScreenFrame } from "@/components/ui/screen";
import { BottomInsetContext } from "@/components/ui/screen-content";
import { useTabBarInset } from "@/hooks/use-tab-bar-inset";

const FLOATING_BUTTON_CLEARANCE = 64;

interface TabScreenProps {
  title: string;
  actions?: ReactNode;
  /** Floats over the content: the Scan button or a panel. */
  overlay?: ReactNode;
  overlayHeight?: number;
  children: ReactNode;
}

export function TabScreen({
  title,
  actions,
  overlay,
  overlayHeight = FLOATING_BUTTON_CLEARANCE,
  children,
}: TabScreenProps): ReactNode {
  const bottomInset = useTabBarInset() + (overlay ? overlayHeight : 0);
  return (
    <Column isFlexible>
      <ScreenFrame>
        <Row style={styles.header}>
          <AppText
            role="heading"
            variant="title"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.2}
            style={styles.title}
          >
            {title}
          </AppText>
          {actions}
        </Row>
        <SyncBanner />
        <BottomInsetContext value={bottomInset}>{children}</BottomInsetContext>
      </ScreenFrame>
      {overlay}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, paddingBottom: 4 },
  title: { flex: 1 },
});
