import { PLANS, type Plan } from "@domain/plans";
import type { ReactNode } from "react";
import { Chip } from "@/components/ui/chip";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { SelectionMark } from "@/components/ui/selection-mark";
import { Touchable } from "@/components/ui/touchable";
import { useOrganisation } from "@/hooks/use-identity";
import { PLAN_NAMES } from "@/libs/plan-names";
import { describePlanLimits } from "@/libs/plans/plan-text";

interface TierListProps {
  selectableTiers: Plan[];
  selectedTier: Plan | undefined;
  onSelect: (tier: Plan) => void;
}

export function TierList({ selectableTiers, selectedTier, onSelect }: TierListProps): ReactNode {
  const { plan } = useOrganisation();
  return (
    <ListGroup
      title="Plans"
      footer="Every plan has every feature. Retired assets and deactivated members do not count."
    >
      {PLANS.map((tier) => {
        const rowProps = {
          title: PLAN_NAMES[tier],
          subtitle: describePlanLimits(tier),
          isStrong: true,
        };
        const isSelected = tier === selectedTier;
        return selectableTiers.includes(tier) ? (
          <Touchable
            key={tier}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(tier)}
          >
            <ListRow {...rowProps} trailing={<SelectionMark isSelected={isSelected} />} />
          </Touchable>
        ) : (
          <ListRow
            key={tier}
            {...rowProps}
            trailing={tier === plan && <Chip label="Current" tone="green" />}
          />
        );
      })}
    </ListGroup>
  );
}
