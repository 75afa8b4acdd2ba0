import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { IconTile } from "@/components/ui/icon-tile";
import { Column } from "@/components/ui/layout";
import { GroupCell, GroupTitle } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { ScreenList } from "@/components/ui/screen-content";
import { describeRowIssue } from "@/libs/imports/import-messages";
import { getRowOutcome, type RowOutcome } from "@/libs/imports/row-outcomes";
import type { RowResult } from "@/libs/imports/types";
import { joinDetails } from "@/libs/text";
import type { IconName, Tone } from "@/libs/theme";

const OUTCOME_TILES: Record<RowOutcome, { icon: IconName; tone: Tone }> = {
  error: { icon: "alert-circle-outline", tone: "red" },
  warning: { icon: "alert-outline", tone: "orange" },
  valid: { icon: "check", tone: "green" },
  overLimit: { icon: "lock-outline", tone: "orange" },
};

interface RowResultListProps {
  sections: { title: string; rows: RowResult[] }[];
  /** Scrolls with the list, above it. */
  children: ReactNode;
}

function ResultRow({ row }: { row: RowResult }): ReactNode {
  const issue = describeRowIssue(row);
  return (
    <ListRow
      isStrong
      title={joinDetails(issue && `Row ${row.rowNumber}`, row.name)}
      subtitle={issue || joinDetails(row.tagCode || "New tag", row.category)}
      leading={<IconTile {...OUTCOME_TILES[getRowOutcome(row)]} />}
    />
  );
}

export function RowResultList({ sections, children }: RowResultListProps): ReactNode {
  const items = sections.flatMap(({ title, rows }) =>
    rows.map((row, index) => ({
      row,
      title,
      isFirst: index === 0,
      isLast: index === rows.length - 1,
    })),
  );
  return (
    <ScreenList
      data={items}
      keyExtractor={({ row }) => String(row.rowNumber)}
      ListHeaderComponent={
        <Column gap={10} style={styles.header}>
          {children}
        </Column>
      }
      renderItem={({ item: { row, title, isFirst, isLast } }) => (
        <>
          {isFirst && <GroupTitle>{title}</GroupTitle>}
          <GroupCell isFirst={isFirst} isLast={isLast}>
            <ResultRow row={row} />
          </GroupCell>
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: 14 },
});
