import { router } from "expo-router";

/** A screen that a link opened may have nothing behind it, and then the home screen replaces it. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

export function openAsset(assetId: string): void {
  router.push(`/assets/${assetId}`);
}
