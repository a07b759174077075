import type { ReactNode } from 'react';

import { usePalette } from '../theme';
import { Text } from './Text';

export function Wordmark({ variant = 'headline' }: { variant?: 'headline' | 'display' }): ReactNode {
  return (
    <Text aria-label="Eixo" role="heading" variant={variant}>
      eixo
      <Text aria-hidden variant={variant} style={{ color: usePalette().accent }}>
        .
      </Text>
    </Text>
  );
}
