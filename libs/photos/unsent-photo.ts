/** The storage key holds every field, so there is no second record that could disagree with the file. */
export interface UnsentPhoto {
  key: string;
  ownerId: string;
  reportId: string;
  index: number;
}

export function createUnsentPhotoKey({
  ownerId,
  reportId,
  index,
}: Omit<UnsentPhoto, "key">): string {
  return [ownerId, reportId, index].join("_");
}

export function parseUnsentPhotoKey(key: string): UnsentPhoto {
  const [ownerId = "", reportId = "", index] = key.split("_");
  return { key, ownerId, reportId, index: Number(index) };
}
