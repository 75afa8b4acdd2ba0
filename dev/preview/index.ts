import { registerApp } from "@/platform/register-app";
import { TextInput } from "react-native";
import { getDevApiUrl } from "../api-url";
import { configureFakeBilling } from "../billing.fake";
import { BrowserDateTimeDialog, requestConfirmation } from "./dialogs";
import { browserFileService } from "./files";
import { browserMapService } from "./map";
import { browserPhotoService } from "./photos";
import { browserPrintService } from "./printing";
import { cacheStorage, secureStorage } from "./storage";
import { PREVIEW_STYLES } from "./styles";
import { BrowserTabNavigator } from "./tab-navigator";

// The bottom sheet's text input calls this method, which react-native-web has under its older name.
Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

document.head.appendChild(document.createElement("style")).textContent = PREVIEW_STYLES;

// End-to-end tests set this key to the address of their own server.
const apiUrl = localStorage.getItem("preview.apiUrl") ?? getDevApiUrl(location.hostname);

registerApp({
  apiUrl,
  secureStorage,
  cacheStorage,
  files: browserFileService,
  photos: browserPhotoService,
  printing: browserPrintService,
  map: browserMapService,
  createBillingService: configureFakeBilling({ apiUrl, requestConfirmation }),
  requestConfirmation,
  TabNavigator: BrowserTabNavigator,
  DateTimeDialog: BrowserDateTimeDialog,
});
