export { SummaryDetailScreen as default } from "@/components/summary/summary-detail-screen";
