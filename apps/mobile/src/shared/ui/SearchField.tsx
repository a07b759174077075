import { fontFamilies, radii, spacing, touchTargets } from '@eixo/design-tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';

import { defineStyles, usePalette } from '../theme';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Inline } from './layout';
import { MAX_FONT_SCALE } from './Text';
import { useGlovedTargetStyle } from './touchTarget';

interface SearchFieldProps {
  value: string;
  onChange(value: string): void;
  placeholder?: string;
  autoFocus?: boolean;
}

export function SearchField({ value, onChange, placeholder, autoFocus }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const glovedStyle = useGlovedTargetStyle();
  return (
    <Inline style={styles.field}>
      <Icon name="search-outline" size={18} color="muted" />
      <TextInput
        aria-label={t('common.actions.search')}
        placeholder={placeholder ?? t('common.actions.search')}
        placeholderTextColor={usePalette().mutedText}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.input, glovedStyle]}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          color="muted"
          label={t('common.actions.clear')}
          onPress={() => onChange('')}
        />
      )}
    </Inline>
  );
}

const useStyles = defineStyles((palette) => ({
  field: { paddingLeft: spacing.md, borderRadius: radii.control, backgroundColor: palette.surfaceVariant },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: touchTargets.standard,
    fontSize: 16,
    fontFamily: fontFamilies.regular,
    color: palette.text,
  },
}));
