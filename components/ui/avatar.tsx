import type { ReactNode } from "react";
import { View } from "react-native";
import { getInitials } from "@/libs/member-names";
import { AVATAR_COLORS } from "@/libs/theme";
import { AppText } from "./app-text";

interface AvatarProps {
  member: { id: string; displayName: string } | undefined;
  size?: number;
}

export function Avatar({
  member = { id: "0", displayName: "?" },
  size = 40,
}: AvatarProps): ReactNode {
  const backgroundColor = AVATAR_COLORS[parseInt(member.id.slice(-4), 16) % AVATAR_COLORS.length];
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        backgroundColor,
        alignItems: "center",
        justifyContent: "center",
      }}
    >
      <AppText
        variant="row"
        color="white"
        allowFontScaling={false}
        style={{ fontSize: size * 0.4, lineHeight: size * 0.55 }}
      >
        {getInitials(member.displayName)}
      </AppText>
    </View>
  );
}
