import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { createContext, use, useState, type ReactElement, type ReactNode, type Ref } from "react";
import {
  RefreshControl,
  StyleSheet,
  View,
  type RefreshControlProps,
  type ViewStyle,
} from "react-native";
import {
  KeyboardAwareScrollView,
  useKeyboardState,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { usePalette } from "@/hooks/use-palette";
import { MARGIN } from "@/libs/theme";
import { Column } from "./layout";

/** The height that a tab bar and a floating button cover. Outside a tab, the safe area applies. */
export const BottomInsetContext = createContext<number | null>(null);

type RefreshHandler = () => Promise<unknown>;

function useContentPadding(minBottomInset = 0): ViewStyle {
  const insets = useSafeAreaInsets();
  return {
    paddingHorizontal: MARGIN,
    paddingTop: 6,
    paddingBottom: MARGIN + Math.max(minBottomInset, use(BottomInsetContext) ?? insets.bottom),
  };
}

function useRefreshControl(
  onRefresh: RefreshHandler | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const palette = usePalette();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function startRefresh(): void {
    setIsRefreshing(true);
    void onRefresh?.().finally(() => setIsRefreshing(false));
  }

  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={startRefresh}
        tintColor={palette.secondaryText}
        colors={[palette.primary]}
      />
    )
  );
}

/** A screen's scrolling content. It keeps the focused field above the keyboard. */
export function ScreenScrollView({
  ref,
  onRefresh,
  children,
}: {
  ref?: Ref<KeyboardAwareScrollViewRef>;
  onRefresh?: RefreshHandler;
  children: ReactNode;
}): ReactNode {
  return (
    <View style={styles.viewport}>
      <KeyboardAwareScrollView
        ref={ref}
        bottomOffset={110}
        keyboardShouldPersistTaps="handled"
        refreshControl={useRefreshControl(onRefresh)}
        contentContainerStyle={[styles.scrollContent, useContentPadding()]}
      >
        {children}
      </KeyboardAwareScrollView>
    </View>
  );
}

interface ScreenListProps<Item> extends Omit<FlashListProps<Item>, "onRefresh"> {
  ref?: Ref<FlashListRef<Item>>;
  onRefresh?: RefreshHandler;
  /** Shown, centred, in place of a list without items. */
  emptyState?: ReactNode;
}

/** A screen's virtualised list. */
export function ScreenList<Item>({
  onRefresh,
  emptyState,
  ...listProps
}: ScreenListProps<Item>): ReactNode {
  const refreshControl = useRefreshControl(onRefresh);
  // The keyboard covers the list without resizing it.
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const contentPadding = useContentPadding(keyboardHeight);
  if (emptyState && !listProps.data?.length)
    return <ScreenScrollView onRefresh={onRefresh}>{emptyState}</ScreenScrollView>;

  return (
    <View style={styles.viewport}>
      <FlashList
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        // Otherwise a row that is added at the top stays out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        contentContainerStyle={contentPadding}
        {...listProps}
      />
    </View>
  );
}

/** Buttons that stay at the bottom of a screen, below its scrolling content. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Column gap={8} style={{ paddingTop: 10, paddingBottom: Math.max(insets.bottom, MARGIN) }}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  // Extends through the screen's margins, so that the scroll bar is at the edge and shadows are not cut.
  viewport: { flex: 1, marginHorizontal: -MARGIN },
  scrollContent: { flexGrow: 1, gap: 14 },
});
