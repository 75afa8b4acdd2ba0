export { AssetFormSheet as default } from "@/components/asset-form/asset-form-sheet";
