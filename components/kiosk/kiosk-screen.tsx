import { useKeepAwake } from "expo-keep-awake";
import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState, type ReactNode } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { Column } from "@/components/ui/layout";
import { useAssetLoadState } from "@/hooks/use-assets";
import { useBackButton } from "@/hooks/use-back-button";
import { useCameraAccess } from "@/hooks/use-camera-access";
import { useInactivityTimer } from "@/hooks/use-inactivity-timer";
import { useKioskConflicts } from "@/hooks/use-kiosk-conflicts";
import { useKioskVisit } from "@/hooks/use-kiosk-visit";
import { AssetSearchPage } from "./asset-search-page";
import { DamagePage } from "./damage-page";
import { ExitPage } from "./exit-page";
import { InactivityCountdown } from "./inactivity-countdown";
import { KioskLayout } from "./kiosk-layout";
import { PinPane } from "./pin-pane";
import { VisitPane } from "./visit-pane";

const INACTIVITY_TIMEOUT_SECONDS = 30;
const COUNTDOWN_SECONDS = 10;

/** Pages cover the kiosk. They are not routes or modals, so the countdown stays above them. */
type KioskPage = "search" | "damage" | "exit";

function Kiosk(): ReactNode {
  const access = useCameraAccess();
  // Android shows one permission dialog at a time, and the camera's comes first.
  const { visit, controls } = useKioskVisit(access !== "pending");
  const { isLoaded } = useAssetLoadState();
  const [page, setPage] = useState<KioskPage | null>(null);
  const [timeoutCount, setTimeoutCount] = useState(0);
  const closePage = (): void => setPage(null);

  const { remainingSeconds, recordActivity } = useInactivityTimer({
    timeoutSeconds: INACTIVITY_TIMEOUT_SECONDS,
    countdownSeconds: COUNTDOWN_SECONDS,
    onTimeout() {
      controls.endVisit();
      closePage();
      setTimeoutCount(timeoutCount + 1);
    },
  });
  // A scan, a keystroke and a screen reader's tap produce no touch event.
  useEffect(recordActivity, [recordActivity, visit, page]);

  function openPage(newPage: KioskPage): void {
    Keyboard.dismiss();
    setPage(newPage);
  }

  function observeTouch(): false {
    recordActivity();
    return false;
  }

  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useBackButton(closePage);
  useKioskConflicts(visit !== null);

  const pageProps = { onActivity: recordActivity, onClose: closePage };
  return (
    <Column isFlexible onStartShouldSetResponderCapture={observeTouch}>
      <StatusBar hidden />
      <KioskLayout
        access={access}
        scanCount={visit?.entries.length}
        isCovered={page !== null}
        onExit={visit ? undefined : () => openPage("exit")}
        onScan={visit && isLoaded && !page ? ({ tagCode }) => controls.addCode(tagCode) : undefined}
      >
        {visit ? (
          <VisitPane visit={visit} controls={controls} onOpenPage={openPage} />
        ) : (
          <PinPane
            key={timeoutCount}
            onActivity={recordActivity}
            onStartVisit={controls.startVisit}
          />
        )}
      </KioskLayout>
      {page && (
        <View style={StyleSheet.absoluteFill}>
          {page === "exit" && <ExitPage {...pageProps} />}
          {page === "search" && (
            <AssetSearchPage
              {...pageProps}
              title="Find an asset"
              onSelect={({ tagCode }) => {
                controls.addCode(tagCode);
                closePage();
              }}
            />
          )}
          {page === "damage" && visit && (
            <DamagePage {...pageProps} visit={visit} onReport={controls.reportDamage} />
          )}
        </View>
      )}
      {remainingSeconds !== null && (visit || page) && (
        <InactivityCountdown
          remainingSeconds={remainingSeconds}
          totalSeconds={COUNTDOWN_SECONDS}
          hasScans={Boolean(visit?.entries.length)}
          onContinue={recordActivity}
        />
      )}
    </Column>
  );
}

/** A deep link can push this route a second time, and only the visible copy may run a visit. */
export function KioskScreen(): ReactNode {
  return useIsFocused() && <Kiosk />;
}
