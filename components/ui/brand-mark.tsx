import { Image } from "expo-image";
import type { ReactNode } from "react";

export function BrandMark({ size = 88 }: { size?: number }): ReactNode {
  return (
    <Image
      accessibilityLabel="Pegboard"
      source={require("@/assets/splash-mark.png")}
      style={{ width: size, height: size }}
    />
  );
}
