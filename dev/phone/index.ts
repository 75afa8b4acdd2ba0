import { registerApp } from "@/platform/register-app";
import Constants from "expo-constants";
import { nativeServices } from "@/platform/native-services";
import { getDevApiUrl } from "../api-url";
import { createFakeBillingService } from "../billing.fake";

// The API runs on the computer that serves this bundle.
const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? "localhost"}`);

registerApp({
  ...nativeServices,
  apiUrl: getDevApiUrl(hostname),
  createBillingService: createFakeBillingService,
});
