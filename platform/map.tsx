export type MapService = object;

export const nativeMapService: MapService = {};
