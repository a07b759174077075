import { radii, spacing, type Tone } from '@eixo/design-tokens';
import type { ReactNode } from 'react';

import { usePalette } from '../theme';
import { TextButton } from './Button';
import { Icon, type IconName } from './Icon';
import { Inline } from './layout';
import { Text } from './Text';

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle',
  brand: 'information-circle',
  info: 'information-circle',
  success: 'checkmark-circle',
  warning: 'alert-circle',
  danger: 'alert-circle',
};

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
  return (
    <Inline
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={[shape, { backgroundColor }]}
    >
      <Icon name={icon} size={18} color={tone} />
      <Text variant="detail" weight="medium" color={tone} fill>
        {message}
      </Text>
      {action && <TextButton {...action} color={tone} />}
    </Inline>
  );
}
