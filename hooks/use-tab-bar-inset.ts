import { Platform } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** On iOS a tab's content runs under the tab bar, which its safe area includes. On Android it ends above. */
export function useTabBarInset(): number {
  const { bottom } = useSafeAreaInsets();
  return Platform.OS === "ios" ? bottom : 0;
}
