import type { ErrorMessages } from "@/libs/api/error-messages";

export const MEMBER_ERROR_MESSAGES: ErrorMessages = {
  already_member: "That person already has an account here.",
  last_admin: "The organisation needs an admin. Make someone else an admin first.",
  member_deleted: "That member has deleted their account.",
  not_last_admin: "There is another admin. Only the last admin can delete the organisation.",
  pin_taken: "Another member has this PIN. Choose a different one.",
  wrong_password: "That is not your password.",
};
