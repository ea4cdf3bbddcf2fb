import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@Components/Base/AppText';
import { Card } from '@Components/Base/Card';
import { Icon } from '@Components/Base/Icon';
import { PLAN_LABELS } from '@Components/Subscription/describeEntitlement';
import { RADII, SPACING } from '@Constants/theme';
import { PLANS, type Plan } from '@Domain/Subscription/entitlement';
import { calculateYearlySavingsPercent, type Offer } from '@Domain/Subscription/offer';
import { createStyles } from '@Hooks/createStyles';
import { useIsLargeText } from '@Hooks/useIsLargeText';

interface PlanPickerProps {
  offers: Offer[];
  selectedPlan: Plan;
  onSelect: (plan: Plan) => void;
}

export function PlanPicker({ offers, selectedPlan, onSelect }: PlanPickerProps): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const savingsPercent = calculateYearlySavingsPercent(offers);
  return (
    <View role="radiogroup" aria-label="Plan" style={styles.cards}>
      {offers.map(({ plan, displayPrice }) => {
        const { name, period } = PLAN_LABELS[plan];
        const isSelected = plan === selectedPlan;
        const savings =
          plan === 'yearly' && savingsPercent > 0 ? `Save ${savingsPercent}%` : undefined;
        return (
          <Card
            key={plan}
            role="radio"
            aria-label={`${name}, ${displayPrice} per ${period}`}
            aria-checked={isSelected}
            accessibilityHint={savings}
            tint={isSelected ? 'accentText' : undefined}
            style={[
              styles.card,
              isLargeText && styles.fullWidthCard,
              isSelected && styles.selectedCard,
            ]}
            onPress={() => onSelect(plan)}
          >
            <View style={styles.line}>
              <AppText variant="callout">{name}</AppText>
              <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                color={isSelected ? 'accentText' : 'textSecondary'}
                size={22}
              />
            </View>
            <AppText variant="title">{displayPrice}</AppText>
            <View style={styles.line}>
              <AppText variant="caption" color="textSecondary">{`per ${period}`}</AppText>
              {savings && (
                <AppText variant="captionStrong" color="accentText">
                  {savings}
                </AppText>
              )}
            </View>
          </Card>
        );
      })}
    </View>
  );
}

export function PlanPickerSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.cards}>
      {PLANS.map((plan) => (
        <Card key={plan} style={[styles.card, styles.skeletonCard]}>
          <View style={styles.skeletonLine} />
          <View style={[styles.skeletonLine, styles.skeletonPrice]} />
          <View style={styles.skeletonLine} />
        </Card>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  card: {
    flexGrow: 1,
    flexBasis: '40%',
    minHeight: 96,
    padding: SPACING.md,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  fullWidthCard: { flexBasis: '100%' },
  selectedCard: { borderColor: colors.accentText },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  skeletonCard: { justifyContent: 'space-around' },
  skeletonLine: {
    width: '40%',
    height: 12,
    borderRadius: RADII.full,
    backgroundColor: colors.surfaceRaised,
  },
  skeletonPrice: { width: '62%', height: 20 },
}));
