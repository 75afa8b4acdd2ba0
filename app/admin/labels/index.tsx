export { LabelSelectionScreen as default } from "@/components/labels/label-selection-screen";
