export { TrackersScreen as default } from "@/components/trackers/trackers-screen";
