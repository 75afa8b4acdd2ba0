import { router } from "expo-router";
import type { ReactNode } from "react";
import { SettingsTile } from "@/components/ui/icon-tile";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { useCurrentMember } from "@/hooks/use-identity";
import { useInvites, useIsLastAdmin, useMemberUpdate } from "@/hooks/use-member-admin";
import type { Member } from "@/libs/api/types";
import { formatShortName, ROLE_DESCRIPTIONS, ROLE_LABELS } from "@/libs/member-names";
import { useServices } from "@/platform/services";

const ROLE_PHRASES = { admin: "an admin", member: "a member" };

/** How a confirmation refers to `member`. */
function useConfirmationName(member: Member): string {
  return useCurrentMember().id === member.id ? "yourself" : formatShortName(member);
}

function RoleRow({ member, isLocked }: { member: Member; isLocked: boolean }): ReactNode {
  const { requestConfirmation } = useServices();
  const name = useConfirmationName(member);
  const update = useMemberUpdate(
    member.id,
    ({ displayName, role }) => `${displayName} is now ${ROLE_PHRASES[role]}`,
  );

  async function confirmRoleChange(): Promise<void> {
    const role = member.role === "admin" ? "member" : "admin";
    const inviteNote = role === "member" ? " Invites sent as an admin are revoked." : "";
    const isConfirmed = await requestConfirmation({
      title: `Make ${name} ${ROLE_PHRASES[role]}?`,
      message: ROLE_DESCRIPTIONS[role] + inviteNote,
      confirmLabel: `Make ${role}`,
    });
    if (isConfirmed) update.mutate({ role });
  }

  return (
    <ListRow
      title="Role"
      value={ROLE_LABELS[member.role]}
      leading={<SettingsTile icon="shield-account" color="indigo" />}
      isLoading={update.isPending}
      onPress={isLocked ? undefined : confirmRoleChange}
    />
  );
}

function AccountInviteRow({ member }: { member: Member }): ReactNode {
  const invite = useInvites().data?.find(({ memberId }) => memberId === member.id);
  return (
    <ListRow
      title={invite ? "Invite again" : "Invite to the app"}
      subtitle={invite && `Sent to ${invite.email}`}
      leading={<SettingsTile icon="email-plus" color="blue" />}
      onPress={() => router.push({ pathname: "/invite", params: { memberId: member.id } })}
    />
  );
}

function ActivationRow({ member }: { member: Member }): ReactNode {
  const { requestConfirmation } = useServices();
  const name = useConfirmationName(member);
  const update = useMemberUpdate(
    member.id,
    ({ displayName, active }) => `${displayName} ${active ? "reactivated" : "deactivated"}`,
  );

  async function confirmDeactivation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Deactivate ${name}?`,
      message:
        "Sign-in, PIN, reservations and invites end at once. History stays, and held assets stay listed until they are returned.",
      confirmLabel: "Deactivate",
      isDestructive: true,
    });
    if (isConfirmed) update.mutate({ active: false });
  }

  return member.active ? (
    <ListRow
      title="Deactivate"
      titleColor="red"
      leading={<SettingsTile icon="account-off" color="red" />}
      trailing={null}
      isLoading={update.isPending}
      onPress={confirmDeactivation}
    />
  ) : (
    <ListRow
      title="Reactivate"
      titleColor="primary"
      leading={<SettingsTile icon="account-check" color="green" />}
      trailing={null}
      isLoading={update.isPending}
      onPress={() => update.mutate({ active: true })}
    />
  );
}

export function MemberSettings({ member }: { member: Member }): ReactNode {
  const isLastAdmin = useIsLastAdmin(member.id);
  return (
    <ListGroup footer={isLastAdmin ? "To step down, make someone else an admin first." : undefined}>
      {member.active &&
        (member.authUserId ? (
          <RoleRow member={member} isLocked={isLastAdmin} />
        ) : (
          <AccountInviteRow member={member} />
        ))}
      {member.active && (
        <ListRow
          title="Kiosk PIN"
          value={member.hasPin ? "Set" : "Not set"}
          leading={<SettingsTile icon="dialpad" color="purple" />}
          onPress={() => router.push({ pathname: "/pin-form", params: { memberId: member.id } })}
        />
      )}
      {!isLastAdmin && <ActivationRow member={member} />}
    </ListGroup>
  );
}
