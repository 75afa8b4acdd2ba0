import type { ReactNode } from "react";
import { View } from "react-native";
import { usePalette } from "@/hooks/use-palette";
import { TILE_COLORS, type ColorName, type IconName, type Tone } from "@/libs/theme";
import { Icon } from "./icon";
import { useControlBackground } from "./surface";

interface TileProps {
  icon: IconName;
  size: number;
  color: ColorName;
  backgroundColor: string;
}

function Tile({ icon, size, color, backgroundColor }: TileProps): ReactNode {
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.24,
        backgroundColor,
        alignItems: "center",
        justifyContent: "center",
      }}
    >
      <Icon name={icon} size={Math.max(19, size / 2)} color={color} />
    </View>
  );
}

/** An icon on a tinted square. Without `tone` it is neutral. */
export function IconTile({
  icon,
  tone,
  size = 40,
}: {
  icon: IconName;
  tone?: Tone;
  size?: number;
}): ReactNode {
  const palette = usePalette();
  const controlBackground = useControlBackground();
  return (
    <Tile
      icon={icon}
      size={size}
      color={tone ?? "secondaryText"}
      backgroundColor={tone ? palette.tones[tone].background : controlBackground}
    />
  );
}

/** The solid tile of a settings row. */
export function SettingsTile({
  icon,
  color,
}: {
  icon: IconName;
  color: keyof typeof TILE_COLORS;
}): ReactNode {
  return <Tile icon={icon} size={30} color="white" backgroundColor={TILE_COLORS[color]} />;
}
