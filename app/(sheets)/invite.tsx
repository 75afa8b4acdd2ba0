export { InviteSheet as default } from "@/components/members/invite-sheet";
