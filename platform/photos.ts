export type PhotoService = object;

export const nativePhotoService: PhotoService = {};
