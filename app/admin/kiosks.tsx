export { KiosksScreen as default } from "@/components/kiosk-admin/kiosks-screen";
