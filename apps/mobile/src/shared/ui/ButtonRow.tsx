import type { ReactNode } from 'react';

import { Button, type ButtonProps } from './Button';
import { Inline } from './layout';

/** Buttons of equal width, with the primary one last. `false` entries are skipped. */
export function ButtonRow({ buttons }: { buttons: (ButtonProps | false)[] }): ReactNode {
  return (
    <Inline align="stretch">
      {buttons.map(
        (button) => button && <Button key={button.label} {...button} style={[{ flex: 1 }, button.style]} />,
      )}
    </Inline>
  );
}
