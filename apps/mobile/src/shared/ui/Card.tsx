import { radii, spacing } from '@eixo/design-tokens';
import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { defineStyles } from '../theme';
import { TextButton } from './Button';
import { Column, Divider, Inline } from './layout';
import { SummaryContext, Text } from './Text';
import { Touchable } from './Touchable';

interface CardProps extends PropsWithChildren {
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
}

export function Card({ onPress, style, children }: CardProps): ReactNode {
  const cardStyle = [useStyles().card, style];
  return onPress ? (
    <Touchable onPress={() => onPress()} style={cardStyle}>
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
}

/** The charcoal card for a screen's main figure. `Text` and `Icon` inside it take light colours. */
export function SummaryCard({ style, ...props }: CardProps): ReactNode {
  return (
    <SummaryContext value>
      <Card {...props} style={[useStyles().summary, style]} />
    </SummaryContext>
  );
}

/** A card of `Row`s with a divider between each two. */
export function RowGroup({ children }: PropsWithChildren): ReactNode {
  return (
    <Card style={useStyles().rowGroup}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

interface SectionProps extends PropsWithChildren {
  title: string;
  action?: { label: string; onPress(): void } | false;
}

export function Section({ title, action, children }: SectionProps): ReactNode {
  return (
    <Column style={useStyles().section}>
      <Inline>
        <Text role="heading" weight="semibold" fill>
          {title}
        </Text>
        {action && <TextButton {...action} />}
      </Inline>
      {children}
    </Column>
  );
}

const useStyles = defineStyles((palette) => ({
  card: {
    padding: spacing.lg,
    gap: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  summary: { borderWidth: 0, backgroundColor: palette.summary },
  rowGroup: { paddingVertical: spacing.xs, gap: 0 },
  section: { marginTop: spacing.sm },
}));
