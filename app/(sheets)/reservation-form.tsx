export { ReservationFormSheet as default } from "@/components/reservation-form/reservation-form-sheet";
