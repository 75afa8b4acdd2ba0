import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { Provider as StoreProvider } from "jotai";
import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { useAppStart } from "@/hooks/use-app-start";
import {
  AppRuntimeContext,
  SessionRuntimeContext,
  useAppRuntime,
  useObservable,
} from "@/hooks/use-runtime";
import { RootStack } from "./root-stack";
import { SessionEffects } from "./session-effects";
import { ToastHost } from "./toast-host";

const signedOutQueryClient = new QueryClient();

function SessionProviders({ children }: { children: ReactNode }): ReactNode {
  const session = useObservable(useAppRuntime().session);
  return (
    <SessionRuntimeContext value={session}>
      <StoreProvider store={session?.store}>
        <QueryClientProvider client={session?.cache.queryClient ?? signedOutQueryClient}>
          {children}
          {session && <SessionEffects key={session.owner.id} />}
        </QueryClientProvider>
      </StoreProvider>
    </SessionRuntimeContext>
  );
}

export function RootLayout(): ReactNode {
  const runtime = useAppStart();
  if (!runtime) return null;

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <AppRuntimeContext value={runtime}>
          <SessionProviders>
            <RootStack />
          </SessionProviders>
        </AppRuntimeContext>
        <ToastHost />
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
