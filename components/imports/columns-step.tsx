import { getColumnLetters } from "@domain/imports";
import { useState, type ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import { Icon } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { Row } from "@/components/ui/layout";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow, SwitchRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { OptionPicker } from "@/components/ui/option-picker";
import { ScreenFooter, ScreenScrollView } from "@/components/ui/screen-content";
import {
  COLUMN_TARGETS,
  findMappedField,
  getColumnTarget,
  setColumnTarget,
  TARGET_LABELS,
} from "@/libs/imports/column-mapping";
import type { ImportColumn, ImportMapping } from "@/libs/imports/types";
import { formatCount, joinDetails } from "@/libs/text";
import { EncodingSetting, HeaderRowSetting, SheetSetting, type DraftProps } from "./file-settings";
import { StepScreen } from "./step-screen";

interface ColumnsStepProps extends DraftProps {
  onBack: () => void;
  onContinue: () => void;
}

function getColumnTitle({ header, index }: ImportColumn): string {
  return header || `Column ${getColumnLetters(index)}`;
}

function FileGroup(props: DraftProps): ReactNode {
  const { document, layout } = props.draft;
  return (
    <ListGroup>
      <ListRow
        isStrong
        title={document.name}
        subtitle={joinDetails(
          formatCount(layout.rowCount, "row"),
          formatCount(layout.columns.length, "column"),
        )}
        leading={<IconTile icon="file-table-outline" tone="green" />}
      />
      {layout.sheetNames.length > 1 && <SheetSetting {...props} />}
      <HeaderRowSetting {...props} />
      {layout.encoding && <EncodingSetting {...props} />}
    </ListGroup>
  );
}

export function ColumnsStep({ draft, onChange, onBack, onContinue }: ColumnsStepProps): ReactNode {
  const [editedColumn, setEditedColumn] = useState<ImportColumn | null>(null);
  const { columns, mapping } = draft.layout;
  const mappedColumns = columns.filter(({ index }) => findMappedField(mapping, index));
  const otherColumns = columns.filter(({ index }) => !findMappedField(mapping, index));
  const appendedCount = mapping.appendToNotes?.length ?? 0;
  const hasNameColumn = mapping.name !== undefined;

  function setMapping(nextMapping: ImportMapping): void {
    onChange({ ...draft, layout: { ...draft.layout, mapping: nextMapping } });
  }

  function setOtherColumnsAppended(isAppended: boolean): void {
    setMapping({
      ...mapping,
      appendToNotes: isAppended ? otherColumns.map(({ index }) => index) : [],
    });
  }

  function renderColumn(column: ImportColumn): ReactNode {
    const target = getColumnTarget(mapping, column.index);
    return (
      <ListRow
        key={column.index}
        isStrong
        title={getColumnTitle(column)}
        subtitle={joinDetails(...column.sampleValues) || "No values"}
        trailing={
          <Row gap={2}>
            <Chip label={TARGET_LABELS[target]} tone={target === "omit" ? "grey" : "blue"} />
            <Icon name="chevron-right" size={20} />
          </Row>
        }
        onPress={() => setEditedColumn(column)}
      />
    );
  }

  return (
    <StepScreen stepNumber={2} title="Columns" backLabel="File" onBack={onBack}>
      <ScreenScrollView>
        {!hasNameColumn && (
          <Notice
            tone="orange"
            icon="alert-outline"
            message="No name column was found. Tap the column that names each asset, and choose Name."
          />
        )}
        <FileGroup draft={draft} onChange={onChange} />
        {mappedColumns.length > 0 && (
          <ListGroup title="Matched">{mappedColumns.map(renderColumn)}</ListGroup>
        )}
        {otherColumns.length > 0 && (
          <ListGroup title={appendedCount > 0 ? "Other columns" : "Left out"}>
            <SwitchRow
              title="Add these to the notes"
              value={appendedCount === otherColumns.length}
              onChange={setOtherColumnsAppended}
            />
            {otherColumns.map(renderColumn)}
          </ListGroup>
        )}
      </ScreenScrollView>
      <ScreenFooter>
        <Button label="Preview" isDisabled={!hasNameColumn} onPress={onContinue} />
      </ScreenFooter>
      {editedColumn && (
        <OptionPicker
          title={getColumnTitle(editedColumn)}
          options={COLUMN_TARGETS.map((value) => ({ value, label: TARGET_LABELS[value] }))}
          selectedValue={getColumnTarget(mapping, editedColumn.index)}
          onSelect={(target) => setMapping(setColumnTarget(mapping, editedColumn.index, target))}
          onClose={() => setEditedColumn(null)}
        />
      )}
    </StepScreen>
  );
}
