export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 6;
export const PIN_PATTERN = new RegExp(`^\\d{${MIN_PIN_LENGTH},${MAX_PIN_LENGTH}}$`);
