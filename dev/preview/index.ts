import { registerApp } from "@/platform/register-app";
import { TextInput } from "react-native";
import { getDevApiUrl } from "../api-url";
import { createFakeBillingService } from "../billing.fake";
import { BrowserDateTimeDialog, requestConfirmation } from "./dialogs";
import { browserFileService } from "./files";
import { browserMapService } from "./map";
import { browserPhotoService } from "./photos";
import { browserPrintService } from "./printing";
import { cacheStorage, secureStorage } from "./storage";
import { BrowserTabNavigator } from "./tab-navigator";

// The bottom sheet's text input calls this method, which react-native-web has under its older name.
Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

registerApp({
  // End-to-end tests set this key to the address of their own server.
  apiUrl: localStorage.getItem("preview.apiUrl") ?? getDevApiUrl(location.hostname),
  secureStorage,
  cacheStorage,
  files: browserFileService,
  photos: browserPhotoService,
  printing: browserPrintService,
  map: browserMapService,
  createBillingService: createFakeBillingService,
  requestConfirmation,
  TabNavigator: BrowserTabNavigator,
  DateTimeDialog: BrowserDateTimeDialog,
});
