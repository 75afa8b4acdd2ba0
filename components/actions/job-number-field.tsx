import { FIELD_LIMITS } from "@domain/limits";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { Column, Row } from "@/components/ui/layout";
import { Pill } from "@/components/ui/pill";
import { LabelledGroup } from "@/components/ui/section";
import { TextField } from "@/components/ui/text-field";
import { useRecentJobNumbers } from "@/hooks/use-assets";
import { MARGIN } from "@/libs/theme";

const MAX_SUGGESTION_COUNT = 5;

export function JobNumberField({
  value,
  hasSuggestions = true,
  onChange,
}: {
  value: string;
  hasSuggestions?: boolean;
  onChange: (jobNumber: string) => void;
}): ReactNode {
  const suggestions = useRecentJobNumbers()
    .filter((jobNumber) => jobNumber !== value)
    .slice(0, MAX_SUGGESTION_COUNT);
  const isAtLimit = value.length >= FIELD_LIMITS.jobNumber;

  return (
    <LabelledGroup label="Job number">
      <Row style={styles.row}>
        <Column isFlexible>
          <TextField
            label="Job number"
            isLabelHidden
            placeholder="Optional"
            hint={
              isAtLimit
                ? `Job numbers can be up to ${FIELD_LIMITS.jobNumber} characters`
                : undefined
            }
            value={value}
            onChangeText={onChange}
            maxLength={FIELD_LIMITS.jobNumber}
            autoCapitalize="characters"
            autoCorrect={false}
            returnKeyType="done"
          />
        </Column>
        {hasSuggestions && suggestions.length > 0 && (
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.suggestions}
            contentContainerStyle={styles.suggestionContent}
          >
            {suggestions.map((jobNumber) => (
              <Pill key={jobNumber} label={jobNumber} onPress={() => onChange(jobNumber)} />
            ))}
          </ScrollView>
        )}
      </Row>
    </LabelledGroup>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-start" },
  suggestions: { flexGrow: 0, maxWidth: "50%", marginRight: -MARGIN },
  suggestionContent: { gap: 8, paddingRight: MARGIN },
});
