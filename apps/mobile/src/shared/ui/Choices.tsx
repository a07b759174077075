import { radii, spacing, touchTargets } from '@eixo/design-tokens';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { defineStyles } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Leaves the chips before the selected one partly visible. */
const SELECTED_CHIP_INSET = 160;

export interface Choice<Value> {
  value: Value;
  label: string;
}

interface ChoicesProps<Value> {
  choices: (Choice<Value> & { count?: number })[];
  value: Value;
  onChange(value: Value): void;
}

/** A row of filters that scrolls to the screen's edges. */
export function FilterChips<Value extends string>({
  choices,
  value,
  onChange,
}: ChoicesProps<Value>): ReactNode {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const [offsets, setOffsets] = useState<Record<string, number>>({});
  const selectedOffset = offsets[value];

  // A link can select a chip that is outside the screen.
  useEffect(() => {
    if (selectedOffset !== undefined)
      scrollRef.current?.scrollTo({ x: Math.max(0, selectedOffset - SELECTED_CHIP_INSET) });
  }, [selectedOffset]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.chipScroller}
      contentContainerStyle={styles.chipRow}
    >
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <Touchable
            key={choice.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(choice.value)}
            onLayout={({ nativeEvent: { layout } }) =>
              setOffsets((known) => ({ ...known, [choice.value]: layout.x }))
            }
            style={styles.chipTarget}
          >
            <View style={[styles.chip, isSelected && styles.selectedChip]}>
              <Text
                variant="detail"
                weight="semibold"
                color="muted"
                style={isSelected && styles.selectedChipLabel}
              >
                {choice.count ? `${choice.label} ${choice.count}` : choice.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

export function SegmentedControl<Value extends string>({
  choices,
  value,
  onChange,
}: ChoicesProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.segments}>
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <Touchable
            key={choice.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(choice.value)}
            style={styles.segmentTarget}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text variant="detail" weight="semibold" color={isSelected ? 'text' : 'muted'} align="center">
                {choice.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  chipScroller: { flexGrow: 0, marginHorizontal: -spacing.screen, marginVertical: -spacing.xs },
  chipRow: { gap: spacing.sm, paddingHorizontal: spacing.screen },
  chipTarget: { minHeight: touchTargets.standard, justifyContent: 'center' },
  chip: {
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  selectedChip: { backgroundColor: palette.text, borderColor: palette.text },
  selectedChipLabel: { color: palette.surface },
  segments: { flexDirection: 'row', borderRadius: radii.control, backgroundColor: palette.surfaceVariant },
  segmentTarget: { flex: 1, minHeight: touchTargets.standard, padding: 3 },
  segment: { flexGrow: 1, justifyContent: 'center', padding: spacing.xs, borderRadius: 10 },
  selectedSegment: { backgroundColor: palette.surface, boxShadow: '0 1px 3px rgba(17, 24, 39, 0.15)' },
}));
