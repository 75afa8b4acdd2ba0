import type { PhotoService } from "@/platform/photos";

export const browserPhotoService: PhotoService = {};
