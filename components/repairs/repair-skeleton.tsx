import type { ReactNode } from "react";
import { Card } from "@/components/ui/card";
import { Row } from "@/components/ui/layout";
import { ScreenScrollView } from "@/components/ui/screen-content";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";

const CARD_COUNT = 3;

export function RepairSkeleton(): ReactNode {
  return (
    <ScreenScrollView>
      <Skeleton>
        {Array.from({ length: CARD_COUNT }, (_, index) => (
          <Card key={index}>
            <Row gap={12}>
              <SkeletonBlock width={44} height={44} />
              <SkeletonBlock width="50%" height={14} />
            </Row>
            <SkeletonBlock width="90%" height={12} />
            <SkeletonBlock width="60%" height={12} />
            <SkeletonBlock width="100%" height={46} />
          </Card>
        ))}
      </Skeleton>
    </ScreenScrollView>
  );
}
