import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Avatar } from "@/components/ui/avatar";
import { Chip } from "@/components/ui/chip";
import { Column, Row } from "@/components/ui/layout";
import type { Member } from "@/libs/api/types";
import { ROLE_LABELS } from "@/libs/member-names";

export function MemberHeading({ member }: { member: Member }): ReactNode {
  return (
    <Row gap={14} style={styles.heading}>
      <Avatar member={member} size={72} />
      <Column gap={2} isFlexible>
        <AppText role="heading" variant="heading" numberOfLines={3}>
          {member.displayName}
        </AppText>
        <AppText variant="callout" color="secondaryText" selectable>
          {member.email ?? "No email"}
        </AppText>
        <Row style={styles.status}>
          {member.active ? (
            <Chip
              label={ROLE_LABELS[member.role]}
              tone={member.role === "admin" ? "purple" : "blue"}
            />
          ) : (
            <Chip label={member.deletedAt ? "Account deleted" : "Deactivated"} tone="orange" />
          )}
        </Row>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: 4 },
  status: { paddingTop: 3 },
});
