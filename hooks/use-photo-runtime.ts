import { Image } from "expo-image";
import { useEffect } from "react";
import { showError } from "@/libs/feedback";
import { PhotoCache } from "@/libs/photos/photo-cache";
import type { PhotoService } from "@/libs/photos/photo-storage";
import { PhotoUploader } from "@/libs/photos/photo-uploader";
import type { UnsentPhoto } from "@/libs/photos/unsent-photo";
import type { AppRuntime } from "@/libs/session/app-runtime";
import type { SessionRuntime } from "@/libs/session/session-runtime";
import { useServices } from "@/platform/services";
import { useAppRuntime, useObservable, useSessionRuntime } from "./use-runtime";

interface PhotoRuntime {
  cache: PhotoCache;
  uploader: PhotoUploader;
}

const runtimesBySession = new WeakMap<SessionRuntime, PhotoRuntime>();

function getPhotoRuntime(
  app: AppRuntime,
  session: SessionRuntime,
  photos: PhotoService,
): PhotoRuntime {
  const runtime = runtimesBySession.get(session) ?? {
    cache: new PhotoCache(session.authenticator.sendRequest, photos.downloadStorage),
    uploader: new PhotoUploader({
      api: session.api,
      ownerId: session.owner.id,
      photos,
      queuedActions: app.queue.actions,
      onUpload: () => session.cache.refreshTopics(["damage"]),
      onRejection: () =>
        showError("A photo could not be sent", "Your damage report was saved without it."),
    }),
  };
  runtimesBySession.set(session, runtime);
  return runtime;
}

export function usePhotoRuntime(): PhotoRuntime {
  return getPhotoRuntime(useAppRuntime(), useSessionRuntime(), useServices().photos);
}

/** The current member's damage photos that the server does not have yet. */
export function useUnsentPhotos(): UnsentPhoto[] {
  return useObservable(usePhotoRuntime().uploader.unsentPhotos);
}

/** Uploads unsent photos for as long as the session lasts, and deletes cached ones when it ends. */
export function usePhotoSync(): void {
  const app = useAppRuntime();
  const { cache, uploader } = usePhotoRuntime();

  useEffect(() => {
    uploader.start().catch(console.warn);
    return () => uploader.stop();
  }, [uploader]);

  useEffect(
    () =>
      app.session.subscribe(() => {
        Promise.all([cache.clear(), Image.clearMemoryCache()]).catch(console.warn);
      }),
    [app, cache],
  );
}
