export { MemberFormSheet as default } from "@/components/members/member-form-sheet";
