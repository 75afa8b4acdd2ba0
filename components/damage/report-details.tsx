import type { ReactNode } from "react";
import { PhotoStrip } from "@/components/photos/photo-strip";
import { AppText } from "@/components/ui/app-text";
import { Avatar } from "@/components/ui/avatar";
import { Column, Row } from "@/components/ui/layout";
import { useDateFormatter } from "@/hooks/use-clock";
import { useMember } from "@/hooks/use-members";
import { useUnsentPhotos } from "@/hooks/use-photo-runtime";
import type { ReportEntry } from "@/libs/damage/reports";
import { formatShortName } from "@/libs/member-names";
import { formatCount, joinDetails } from "@/libs/text";
import { IconCaption } from "./icon-caption";

interface ReportDetailsProps {
  report: ReportEntry;
  /** Ends the reporter's line. */
  trailing?: ReactNode;
}

/** What is wrong, the photos, and who reported it when. */
export function ReportDetails({ report, trailing }: ReportDetailsProps): ReactNode {
  const reporter = useMember(report.reporterId);
  const age = useDateFormatter().formatAge(report.reportedAt);
  const unsentCount = useUnsentPhotos().filter(({ reportId }) => reportId === report.id).length;

  return (
    <Column gap={10}>
      <AppText color={report.description ? "text" : "secondaryText"}>
        {report.description || "No description"}
      </AppText>
      <PhotoStrip key={report.id} photoUrls={report.photoUrls} />
      {unsentCount > 0 && (
        <IconCaption
          icon="cloud-upload-outline"
          color="orange"
          text={`${formatCount(unsentCount, "photo")} waiting to upload`}
        />
      )}
      <Row>
        <Avatar member={reporter} size={22} />
        <Column isFlexible>
          <AppText variant="caption" color="secondaryText" numberOfLines={2}>
            {joinDetails(`Reported by ${formatShortName(reporter)}`, age)}
          </AppText>
        </Column>
        {trailing}
      </Row>
    </Column>
  );
}
