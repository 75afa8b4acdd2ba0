import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { createStyleHook } from "@/hooks/use-palette";
import { RADII } from "@/libs/theme";
import { AppText } from "./app-text";
import { Card, CARD_PADDING } from "./card";
import { IsOnCardContext } from "./surface";

export function Separator(): ReactNode {
  return <View style={useStyles().separator} />;
}

export function GroupTitle({ children }: { children: string }): ReactNode {
  return (
    <AppText role="heading" variant="overline" color="secondaryText" style={useStyles().title}>
      {children}
    </AppText>
  );
}

interface ListGroupProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

/** A card of rows with separators between them. */
export function ListGroup({ title, footer, children }: ListGroupProps): ReactNode {
  const styles = useStyles();
  return (
    <View>
      {title ? <GroupTitle>{title}</GroupTitle> : null}
      <Card isFlush>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <Separator />}
              {row}
            </Fragment>
          ))}
      </Card>
      {footer ? (
        <AppText variant="caption" color="secondaryText" style={styles.footer}>
          {footer}
        </AppText>
      ) : null}
    </View>
  );
}

interface GroupCellProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's slice of a `ListGroup`, for a virtualised list. */
export function GroupCell({ isFirst, isLast, children }: GroupCellProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.cell, isFirst && styles.firstCell, isLast && styles.lastCell]}>
      {!isFirst && <Separator />}
      <IsOnCardContext value>{children}</IsOnCardContext>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  separator: {
    height: StyleSheet.hairlineWidth,
    marginLeft: CARD_PADDING,
    backgroundColor: palette.separator,
  },
  title: { paddingHorizontal: CARD_PADDING, paddingBottom: 7 },
  footer: { paddingHorizontal: CARD_PADDING, paddingTop: 7 },
  cell: { backgroundColor: palette.card, overflow: "hidden" },
  firstCell: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  lastCell: {
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
    marginBottom: 14,
  },
}));
