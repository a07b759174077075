import { radii, spacing, touchTargets, typeScale } from '@eixo/design-tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, useWindowDimensions } from 'react-native';

import { describeVolumeCount } from '@/entities/conference';
import { defineStyles, usePalette } from '@/shared/theme';
import { Card, Column, Icon, Inline, MAX_FONT_SCALE, Text, Touchable, useHasLargeText } from '@/shared/ui';

import type { ConferenceEditor } from '../model/useConferenceDraft';

const MAX_DIGIT_COUNT = 8;

/** A longer count leaves no room for the title beside it. */
const MAX_INLINE_DIGIT_COUNT = 3;

/** The width of one figure at the `display` size, rounded up. */
const DIGIT_WIDTH = 20;

export function VolumeCounter({
  editor: { draft, comparison, updateDraft },
  onFocus,
  onBlur,
}: {
  editor: ConferenceEditor;
  onFocus(): void;
  onBlur(): void;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const digitWidth = DIGIT_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const text = String(draft.volumesCounted ?? '');
  const digitCount = Math.max(text.length, String(comparison.volumesExpected).length);
  const isStacked = useHasLargeText() || digitCount > MAX_INLINE_DIGIT_COUNT;
  const inlineWidth = Math.max(touchTargets.gloved, digitCount * digitWidth + spacing.md);
  const isMatching = comparison.volumesCounted === comparison.volumesExpected;

  function typeCount(typedText: string): void {
    if (!/^\d*$/.test(typedText)) return;
    updateDraft(() => ({ volumesCounted: typedText === '' ? null : Number(typedText) }));
  }

  const buildStepButton = (step: 1 | -1): ReactNode => (
    <Touchable
      aria-label={t(step > 0 ? 'conferences.volumes.increase' : 'conferences.volumes.decrease')}
      onPress={() =>
        updateDraft(({ volumesCounted }) => ({ volumesCounted: Math.max(0, (volumesCounted ?? 0) + step) }))
      }
      style={styles.stepButton}
    >
      <Icon name={step > 0 ? 'add' : 'remove'} size={26} />
    </Touchable>
  );

  return (
    <Card>
      <Inline gap="xs" wrap={isStacked}>
        <Column gap="none" fill={!isStacked} style={isStacked && styles.stackedTitle}>
          <Text weight="semibold">{t('conferences.volumes.title')}</Text>
          <Text
            aria-live="polite"
            variant="detail"
            weight="semibold"
            color={text === '' ? 'muted' : isMatching ? 'success' : 'danger'}
          >
            {text === ''
              ? t('conferences.volumes.expected', { expected: comparison.volumesExpected })
              : describeVolumeCount(t, comparison)}
          </Text>
        </Column>
        {buildStepButton(-1)}
        <TextInput
          aria-label={t('conferences.volumes.counted')}
          value={text}
          onChangeText={typeCount}
          onFocus={onFocus}
          onBlur={onBlur}
          placeholder="0"
          placeholderTextColor={palette.mutedText}
          inputMode="numeric"
          enterKeyHint="done"
          maxLength={MAX_DIGIT_COUNT}
          selectTextOnFocus
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[styles.input, isStacked ? styles.stackedInput : { width: inlineWidth }]}
        />
        {buildStepButton(1)}
      </Inline>
    </Card>
  );
}

const useStyles = defineStyles((palette) => ({
  stepButton: {
    width: touchTargets.gloved,
    height: touchTargets.gloved,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: palette.surfaceVariant,
  },
  stackedTitle: { width: '100%', marginBottom: spacing.xs },
  stackedInput: { flex: 1, minWidth: 0 },
  input: {
    height: touchTargets.gloved,
    padding: 0,
    fontSize: typeScale.display.fontSize,
    fontFamily: typeScale.display.fontFamily,
    textAlign: 'center',
    color: palette.text,
  },
}));
