export const INVITE_LIFETIME_DAYS = 14;
export const MAX_INVITE_BATCH_SIZE = 100;

/** Opens the app's Join screen with the code filled in. */
export function getInviteLink(inviteCode: string): string {
  return `pegboard://join?code=${inviteCode}`;
}
