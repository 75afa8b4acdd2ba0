import { createHostedBillingService } from "./billing";
import { NativeDateTimeDialog } from "./date-time-dialog";
import { requestConfirmation } from "./dialogs";
import { nativeFileService } from "./files";
import { nativeMapService } from "./map";
import { nativePhotoService } from "./photos";
import { nativePrintService } from "./printing";
import type { PlatformServices } from "./services";
import { fileStorage, secureStorage } from "./storage";
import { NativeTabNavigator } from "./tab-navigator";

export const nativeServices: PlatformServices = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL?.replace(/\/$/, "") ?? "",
  secureStorage,
  cacheStorage: fileStorage,
  files: nativeFileService,
  photos: nativePhotoService,
  printing: nativePrintService,
  map: nativeMapService,
  createBillingService: createHostedBillingService,
  requestConfirmation,
  TabNavigator: NativeTabNavigator,
  DateTimeDialog: NativeDateTimeDialog,
};
