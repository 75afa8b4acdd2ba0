/** Maximum string length of each user-entered field. */
export const FIELD_LIMITS = {
  name: 200,
  category: 200,
  serial: 200,
  tagCode: 256,
  jobNumber: 32,
  notes: 1000,
  email: 254,
  password: 200,
} as const;

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_BATCH_SIZE = 200;
export const MAX_JSON_BODY_BYTES = 256 * 1024;
export const MAX_IMPORT_BYTES = 5 * 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 20_000;
export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
export const MAX_DAMAGE_PHOTO_COUNT = 5;
