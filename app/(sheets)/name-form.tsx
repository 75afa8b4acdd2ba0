export { NameFormSheet as default } from "@/components/members/name-form-sheet";
