import { createContext, use, type ComponentType } from "react";
import type { KeyValueStorage } from "@/libs/storage";
import type { CreateBillingService } from "./billing";
import type { DateTimeDialogProps } from "./date-time-dialog";
import type { ConfirmationRequest } from "./dialogs";
import type { FileService } from "./files";
import type { MapService } from "./map";
import type { PhotoService } from "./photos";
import type { PrintService } from "./printing";
import type { TabNavigatorProps } from "./tab-navigator";

/** Everything that differs between the app's entry points. */
export interface PlatformServices {
  apiUrl: string;
  secureStorage: KeyValueStorage;
  /** Holds values too large for AsyncStorage. */
  cacheStorage: KeyValueStorage;
  files: FileService;
  photos: PhotoService;
  printing: PrintService;
  map: MapService;
  createBillingService: CreateBillingService;
  requestConfirmation: (request: ConfirmationRequest) => Promise<boolean>;
  TabNavigator: ComponentType<TabNavigatorProps>;
  DateTimeDialog: ComponentType<DateTimeDialogProps>;
}

export const ServicesContext = createContext<PlatformServices | null>(null);

export function useServices(): PlatformServices {
  const services = use(ServicesContext);
  if (!services) throw new Error("useServices was called outside ServicesContext");
  return services;
}
