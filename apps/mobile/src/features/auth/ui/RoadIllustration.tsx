import { summaryColors } from '@eixo/design-tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Circle, G, Line, Path, Rect } from 'react-native-svg';

import { usePalette } from '@/shared/theme';
import { SummaryCard, Text } from '@/shared/ui';

const WHEEL_POSITIONS = [104, 126, 196, 236];

export function RoadIllustration(): ReactNode {
  const { t } = useTranslation();
  const { accent, summary } = usePalette();
  return (
    <SummaryCard>
      <Text variant="title">{t('auth.tagline')}</Text>
      <Svg aria-hidden width="100%" height={92} viewBox="0 0 310 92">
        <Path
          d="M20 26h46M36 40h30M8 54h58"
          stroke={summaryColors.border}
          strokeWidth={3}
          strokeLinecap="round"
        />
        <Rect x={82} y={10} width={128} height={54} rx={6} fill={summaryColors.text} />
        <Rect x={82} y={46} width={128} height={5} fill={accent} />
        <Path d="M216 22h22c4 0 7 2 9 6l9 18v18a4 4 0 0 1-4 4h-36z" fill={accent} />
        <Path d="M226 29h11c2 0 3 1 4 3l6 12h-21z" fill={summary} />
        {WHEEL_POSITIONS.map((x) => (
          <G key={x}>
            <Circle cx={x} cy={69} r={12} fill={summary} />
            <Circle cx={x} cy={69} r={6.5} fill="none" stroke={summaryColors.mutedText} strokeWidth={5} />
          </G>
        ))}
        <Line
          x1={0}
          y1={85}
          x2={310}
          y2={85}
          stroke={summaryColors.border}
          strokeWidth={3}
          strokeDasharray="22 12"
        />
      </Svg>
    </SummaryCard>
  );
}
