/** Longer than other requests get, because a photo is hundreds of kilobytes on a weak signal. */
export const PHOTO_REQUEST_CONFIG = { timeout: 60_000 };

/** A photo URL is either a path on the API or the URI of a file on the device. */
export function isServerPhoto(photoUrl: string): boolean {
  return photoUrl.startsWith("/photos/");
}

export function getThumbnailUrl(photoUrl: string): string {
  return isServerPhoto(photoUrl) ? `${photoUrl}/thumbnail` : photoUrl;
}
