export { AssetFilterSheet as default } from "@/components/assets/asset-filter-sheet";
