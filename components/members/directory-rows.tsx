import { router } from "expo-router";
import type { ReactNode } from "react";
import { Keyboard } from "react-native";
import { Avatar } from "@/components/ui/avatar";
import { Chip } from "@/components/ui/chip";
import { Icon } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { Row } from "@/components/ui/layout";
import { ListRow } from "@/components/ui/list-row";
import { useDateFormatter } from "@/hooks/use-clock";
import { useCurrentMember } from "@/hooks/use-identity";
import type { Member } from "@/libs/api/types";
import { ROLE_LABELS } from "@/libs/member-names";
import type { Invite } from "@/libs/members/directory";
import { formatNumber, joinDetails } from "@/libs/text";

export function MemberRow({ member, heldCount }: { member: Member; heldCount: number }): ReactNode {
  const suffix = useCurrentMember().id === member.id ? " (you)" : "";
  return (
    <ListRow
      title={member.displayName + suffix}
      isStrong
      subtitle={member.email ?? (member.hasPin ? "Kiosk only" : "No email or PIN")}
      leading={<Avatar member={member} />}
      trailing={
        <Row gap={4}>
          {heldCount > 0 && (
            <Chip
              label={`Has ${formatNumber(heldCount)}`}
              tone={member.active ? "blue" : "orange"}
            />
          )}
          <Icon name="chevron-right" size={20} />
        </Row>
      }
      onPress={() => router.push(`/admin/members/${member.id}`)}
    />
  );
}

export function InviteRow({ invite, onPress }: { invite: Invite; onPress: () => void }): ReactNode {
  const formatter = useDateFormatter();
  const isExpired = invite.expiresAt <= formatter.now;
  const expiryDate = formatter.formatRelativeDate(formatter.getDate(invite.expiresAt));
  return (
    <ListRow
      title={invite.email}
      isStrong
      subtitle={joinDetails(
        ROLE_LABELS[invite.role],
        `${isExpired ? "Expired" : "Expires"} ${expiryDate}`,
      )}
      subtitleColor={isExpired ? "red" : undefined}
      leading={<IconTile icon="email-outline" />}
      onPress={() => {
        // The search field's keyboard would cover the panel that opens.
        Keyboard.dismiss();
        onPress();
      }}
    />
  );
}
