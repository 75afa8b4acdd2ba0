import { registerApp } from "@/platform/register-app";
import { isRunningInExpoGo } from "expo";
import Constants from "expo-constants";
import { requestConfirmation } from "@/platform/dialogs";
import { nativeServices } from "@/platform/native-services";
import { getDevApiUrl } from "../api-url";
import { configureFakeBilling } from "../billing.fake";

// The API runs on the computer that serves this bundle.
const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? "localhost"}`);
const apiUrl = getDevApiUrl(hostname);

registerApp({
  ...nativeServices,
  apiUrl,
  // Expo Go includes its own Google Maps key.
  map: {
    ...nativeServices.map,
    isAvailable: nativeServices.map.isAvailable || isRunningInExpoGo(),
  },
  createBillingService: configureFakeBilling({ apiUrl, requestConfirmation }),
});
