import type { MapService } from "@/platform/map";

export const browserMapService: MapService = {};
