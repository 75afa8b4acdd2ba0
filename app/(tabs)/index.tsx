export { AssetsScreen as default } from "@/components/assets/assets-screen";
