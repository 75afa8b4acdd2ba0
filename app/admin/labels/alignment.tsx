export { AlignmentScreen as default } from "@/components/labels/alignment-screen";
