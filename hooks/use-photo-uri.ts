import { skipToken, useQuery } from "@tanstack/react-query";
import { hasErrorCode } from "@/libs/api/errors";
import { getBackoffDelayMs } from "@/libs/backoff";
import { isServerPhoto } from "@/libs/photos/photo-urls";
import { usePhotoRuntime } from "./use-photo-runtime";

const URI_RETENTION_MS = 60_000;

interface PhotoUri {
  /** Undefined until the device has the photo. */
  uri: string | undefined;
  hasFailed: boolean;
}

/** Downloads a server photo once. A failed download is retried while the photo is on screen. */
export function usePhotoUri(photoUrl: string): PhotoUri {
  const { cache } = usePhotoRuntime();
  const isRemote = isServerPhoto(photoUrl);
  const { data, failureCount } = useQuery({
    // Not a `ChangeTopic`: a photo never changes, and its local URI must not be persisted.
    queryKey: ["photo", photoUrl],
    queryFn: isRemote ? ({ signal }) => cache.loadPhoto(photoUrl, signal) : skipToken,
    gcTime: URI_RETENTION_MS,
    retry: (_failureCount, error) => !hasErrorCode(error, "not_found"),
    retryDelay: getBackoffDelayMs,
  });
  return { uri: isRemote ? data : photoUrl, hasFailed: failureCount > 0 };
}
