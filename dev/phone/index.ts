import { registerApp } from "@/platform/register-app";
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
  createBillingService: configureFakeBilling({ apiUrl, requestConfirmation }),
});
