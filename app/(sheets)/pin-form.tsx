export { PinFormSheet as default } from "@/components/members/pin-form-sheet";
