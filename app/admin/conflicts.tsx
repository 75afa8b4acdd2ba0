export { ConflictsScreen as default } from "@/components/conflicts/conflicts-screen";
