import { Redirect } from "expo-router";
import type { ReactNode } from "react";
import { useIdentity } from "@/hooks/use-identity";

/** An unknown link opens the first screen of the current session. */
export function NotFoundScreen(): ReactNode {
  const identity = useIdentity();
  if (!identity) return <Redirect href="/sign-in" />;
  return <Redirect href={identity.kiosk ? "/kiosk" : "/"} />;
}
