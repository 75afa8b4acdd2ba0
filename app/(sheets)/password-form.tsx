export { PasswordFormSheet as default } from "@/components/account/password-form-sheet";
