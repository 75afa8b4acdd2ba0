import { createContext, use, useSyncExternalStore } from "react";
import type { ApiClient } from "@/libs/api/api-client";
import type { Observable } from "@/libs/observable";
import type { AppRuntime } from "@/libs/session/app-runtime";
import type { SessionRuntime } from "@/libs/session/session-runtime";

export const AppRuntimeContext = createContext<AppRuntime | null>(null);
export const SessionRuntimeContext = createContext<SessionRuntime | null>(null);

export function useObservable<T>(observable: Observable<T>): T {
  return useSyncExternalStore(observable.subscribe, observable.getValue);
}

export function useAppRuntime(): AppRuntime {
  const runtime = use(AppRuntimeContext);
  if (!runtime) throw new Error("useAppRuntime was called outside AppRuntimeContext");
  return runtime;
}

export function useSessionRuntime(): SessionRuntime {
  const runtime = use(SessionRuntimeContext);
  if (!runtime) throw new Error("useSessionRuntime was called without a session");
  return runtime;
}

export function useApi(): ApiClient {
  return useSessionRuntime().api;
}
