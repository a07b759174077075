import { radii, spacing, type Tone } from '@eixo/design-tokens';
import type { ReactNode } from 'react';

import { usePalette } from '../theme';
import { TextButton } from './Button';
import { Icon, type IconName } from './Icon';
import { Column, Inline, useHasLargeText } from './layout';
import { Text } from './Text';

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle',
  brand: 'information-circle',
  info: 'information-circle',
  success: 'checkmark-circle',
  warning: 'alert-circle',
  danger: 'alert-circle',
};

/** A longer message needs the whole width, so its action goes below it unless the label is short. */
const MAX_INLINE_MESSAGE_LENGTH = 70;
const MAX_SHORT_LABEL_LENGTH = 6;

interface NoticeProps {
  tone: Tone;
  message: string;
  icon?: IconName;
  action?: { label: string; onPress(): void } | false;
  /** Spans the screen's width, under the header. */
  isBanner?: boolean;
}

export function Notice({ tone, message, icon = TONE_ICONS[tone], action, isBanner }: NoticeProps): ReactNode {
  const backgroundColor = usePalette().tones[tone].background;
  const shape = isBanner
    ? { paddingHorizontal: spacing.screen, paddingVertical: spacing.sm }
    : { padding: spacing.md, borderRadius: radii.control };
  const actionButton = action && <TextButton {...action} color={tone} />;
  const isCrowded = useHasLargeText() || message.length > MAX_INLINE_MESSAGE_LENGTH;
  const isActionBelow = isCrowded && Boolean(action && action.label.length > MAX_SHORT_LABEL_LENGTH);
  return (
    <Inline
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={[shape, { backgroundColor }]}
    >
      <Icon name={icon} size={18} color={tone} />
      <Column gap="md" align="flex-start" fill>
        <Text variant="detail" weight="medium" color={tone}>
          {message}
        </Text>
        {isActionBelow && actionButton}
      </Column>
      {!isActionBelow && actionButton}
    </Inline>
  );
}
