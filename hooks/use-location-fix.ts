import { useEffect, useState } from "react";
import { LocationFix } from "@/libs/scan/location-fix";

/** Starts a GPS fix when `isEnabled` becomes true, so that it is ready when the member confirms. */
export function useLocationFix(isEnabled: boolean): LocationFix {
  const [fix] = useState(() => new LocationFix());
  useEffect(() => {
    if (isEnabled) fix.startSearch();
  }, [fix, isEnabled]);
  return fix;
}
