export { LabelPreviewScreen as default } from "@/components/labels/label-preview-screen";
