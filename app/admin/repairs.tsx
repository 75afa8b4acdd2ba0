export { RepairQueueScreen as default } from "@/components/repairs/repair-queue-screen";
