import { getInviteLink } from "@domain/invites";
import { setStringAsync } from "expo-clipboard";
import { Share } from "react-native";
import { showError, showSuccess } from "@/libs/feedback";
import type { IssuedInvite } from "./directory";

export async function shareInvite(
  { email, inviteCode }: IssuedInvite,
  orgName: string,
): Promise<void> {
  const message = `Join ${orgName} on Pegboard as ${email} with the invite code ${inviteCode}, or open ${getInviteLink(inviteCode)}`;
  await Share.share({ message }).catch(() =>
    showError("That could not be shared", "Copy the code instead."),
  );
}

export async function copyInviteCode({ inviteCode }: IssuedInvite): Promise<void> {
  await setStringAsync(inviteCode);
  showSuccess("Code copied");
}
