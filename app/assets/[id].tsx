export { AssetDetailScreen as default } from "@/components/asset-detail/asset-detail-screen";
