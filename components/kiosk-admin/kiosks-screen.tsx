import type { ReactNode } from "react";
import { IconTile } from "@/components/ui/icon-tile";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { QueryContent } from "@/components/ui/query-content";
import { StackScreen } from "@/components/ui/screen";
import { ScreenScrollView } from "@/components/ui/screen-content";
import { SkeletonList } from "@/components/ui/skeleton";
import { useKiosks } from "@/hooks/use-kiosks";
import { KioskRow } from "./kiosk-row";
import { StartKioskCard } from "./start-kiosk-card";

export function KiosksScreen(): ReactNode {
  const query = useKiosks();
  return (
    <StackScreen title="Kiosk mode" backLabel="More">
      <ScreenScrollView onRefresh={query.refetch}>
        <StartKioskCard />
        <QueryContent query={query} skeleton={<SkeletonList rowCount={2} />}>
          {(kiosks) => (
            <ListGroup title="Your kiosks">
              {kiosks.map((kiosk) => (
                <KioskRow key={kiosk.id} kiosk={kiosk} />
              ))}
              {kiosks.length === 0 && (
                <ListRow
                  title="No kiosks yet"
                  isStrong
                  subtitle="Sign in on the shared tablet and start kiosk mode there."
                  leading={<IconTile icon="tablet" />}
                />
              )}
            </ListGroup>
          )}
        </QueryContent>
      </ScreenScrollView>
    </StackScreen>
  );
}
