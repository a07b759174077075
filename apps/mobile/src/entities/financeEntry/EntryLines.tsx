import { spacing } from '@eixo/design-tokens';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useFormatter } from '@/shared/i18n';
import { type ColorName, Inline, Text, useHasLargeText } from '@/shared/ui';

interface PartyLineProps {
  partyName: string;
  cents: number;
  amountColor?: ColorName;
}

/** A party and its amount, which moves below a name that it would leave too little room for. */
export function PartyLine({ partyName, cents, amountColor }: PartyLineProps): ReactNode {
  const { formatMoney } = useFormatter();
  return (
    <Inline gap="none" align="flex-start" wrap>
      <Text weight="semibold" numberOfLines={useHasLargeText() ? 2 : 1} style={styles.name}>
        {partyName}
      </Text>
      <Text weight="semibold" color={amountColor} tabular>
        {formatMoney(cents)}
      </Text>
    </Inline>
  );
}

/** A caption with badges as `children`, which move below it in the same way. */
export function CaptionLine({ caption, children }: PropsWithChildren<{ caption: string }>): ReactNode {
  return (
    <Inline gap="xs" wrap>
      <Text
        variant="caption"
        color="muted"
        numberOfLines={2}
        style={useHasLargeText() ? styles.wideCaption : styles.caption}
      >
        {caption}
      </Text>
      <Inline gap="xs">{children}</Inline>
    </Inline>
  );
}

const styles = StyleSheet.create({
  name: { flexGrow: 1, flexBasis: 130, marginRight: spacing.sm },
  caption: { flexGrow: 1, flexBasis: 110 },
  wideCaption: { flexGrow: 1, flexBasis: 150 },
});
