import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactNode } from "react";
import { usePalette } from "@/hooks/use-palette";
import { resolveColor, type ColorName, type IconName } from "@/libs/theme";

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Hidden from screen readers: the control or the text beside it carries the meaning. */
export function Icon({ name, size = 22, color = "secondaryText" }: IconProps): ReactNode {
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={resolveColor(usePalette(), color)}
    />
  );
}
