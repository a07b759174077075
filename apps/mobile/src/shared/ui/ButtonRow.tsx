import type { ReactNode } from 'react';

import { Button, type ButtonProps } from './Button';
import { Inline, useHasLargeText } from './layout';

/** Buttons of equal width, with the primary one last. `false` entries are skipped. */
export function ButtonRow({ buttons }: { buttons: (ButtonProps | false)[] }): ReactNode {
  const shownButtons = buttons.filter((button) => button !== false);
  const hasRoomForIcons = !useHasLargeText() || shownButtons.length === 1;
  return (
    <Inline align="stretch">
      {shownButtons.map(({ icon, style, ...button }) => (
        <Button
          key={button.label}
          {...button}
          icon={hasRoomForIcons ? icon : undefined}
          style={[{ flex: 1 }, style]}
        />
      ))}
    </Inline>
  );
}
