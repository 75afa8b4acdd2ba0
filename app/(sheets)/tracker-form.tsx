export { TrackerFormSheet as default } from "@/components/trackers/tracker-form-sheet";
