import type { ReactNode } from "react";
import { Platform, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createStyleHook } from "@/hooks/use-palette";
import { navigateBack } from "@/libs/navigation";
import { CONTENT_COLUMN, MARGIN, MIN_TOUCH_SIZE } from "@/libs/theme";
import { AppText } from "./app-text";
import { TextButton } from "./button";
import { Icon } from "./icon";
import { Row } from "./layout";
import { IsOnCardContext } from "./surface";
import { IsInPanelContext } from "./text-field";
import { Touchable } from "./touchable";

/** The background, safe area, side margins and tablet width of every screen. */
export function ScreenFrame({
  isSheet,
  children,
}: {
  isSheet?: boolean;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // An iOS sheet starts below the status bar. On Android it fills the screen.
  const topInset = isSheet && Platform.OS === "ios" ? 0 : insets.top;

  return (
    <View
      style={[
        styles.screen,
        {
          paddingTop: Math.max(topInset, 10),
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <IsOnCardContext value={false}>
        <IsInPanelContext value={false}>
          <View style={styles.column}>{children}</View>
        </IsInPanelContext>
      </IsOnCardContext>
    </View>
  );
}

function HeaderBar({
  title,
  leading,
  action,
}: {
  title?: string;
  leading: ReactNode;
  action?: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return (
    <Row style={styles.header}>
      <Row style={styles.headerSide}>{leading}</Row>
      {title ? (
        <AppText
          role="heading"
          variant="button"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </AppText>
      ) : null}
      <Row style={[styles.headerSide, styles.headerEnd]}>{action}</Row>
    </Row>
  );
}

interface StackScreenProps {
  title?: string;
  backLabel?: string;
  onBack?: () => void;
  action?: ReactNode;
  children: ReactNode;
}

/** A pushed screen: back button, title and one action. */
export function StackScreen({
  title,
  backLabel = "Back",
  onBack = navigateBack,
  action,
  children,
}: StackScreenProps): ReactNode {
  const styles = useStyles();
  const backButton = (
    <Touchable aria-label="Back" onPress={() => onBack()} style={styles.backButton}>
      <Icon name="chevron-left" size={30} color="primary" />
      <AppText color="primary" maxFontSizeMultiplier={1.2}>
        {backLabel}
      </AppText>
    </Touchable>
  );
  return (
    <ScreenFrame>
      <HeaderBar title={title} leading={backButton} action={action} />
      {children}
    </ScreenFrame>
  );
}

interface SheetScreenProps {
  title: string;
  cancelLabel?: string;
  onCancel?: () => void;
  action?: ReactNode;
  children: ReactNode;
}

/** A sheet: Cancel, title and one action. */
export function SheetScreen({
  title,
  cancelLabel = "Cancel",
  onCancel = navigateBack,
  action,
  children,
}: SheetScreenProps): ReactNode {
  return (
    <ScreenFrame isSheet>
      <HeaderBar
        title={title}
        leading={<TextButton label={cancelLabel} onPress={onCancel} />}
        action={action}
      />
      {children}
    </ScreenFrame>
  );
}

const useStyles = createStyleHook((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  column: { ...CONTENT_COLUMN, flex: 1, paddingHorizontal: MARGIN },
  header: { minHeight: 48 },
  headerSide: { flex: 1, minWidth: 72 },
  headerEnd: { justifyContent: "flex-end" },
  title: { flexShrink: 1 },
  backButton: {
    minHeight: MIN_TOUCH_SIZE,
    marginLeft: -10,
    flexDirection: "row",
    alignItems: "center",
  },
}));
