export { NestedStack as default } from "@/components/navigation/nested-stack";
