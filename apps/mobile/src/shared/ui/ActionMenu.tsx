import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './Button';
import type { IconName } from './Icon';
import { Column } from './layout';
import { Row } from './Row';
import { Sheet } from './Sheet';

export interface MenuAction {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress(): void;
}

interface ActionMenuProps {
  /** `false` entries are skipped. */
  actions: (MenuAction | false)[];
}

/** The overflow button and its sheet. With no action it renders nothing. */
export function ActionMenu({ actions }: ActionMenuProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (!actions.some(Boolean)) return null;

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.actions.more')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet title={t('common.actions.more')} actions={actions} onDismiss={() => setIsOpen(false)} />
      )}
    </>
  );
}

/** `onDismiss` is also called before the chosen action runs. */
export function ActionSheet({
  title,
  actions,
  onDismiss,
}: ActionMenuProps & { title: string; onDismiss(): void }): ReactNode {
  return (
    <Sheet title={title} onDismiss={onDismiss}>
      <Column gap="none">
        {actions
          .filter((action) => action !== false)
          .map(({ label, icon, isDestructive, onPress }) => (
            <Row
              key={label}
              title={label}
              icon={icon}
              tone={isDestructive ? 'danger' : 'neutral'}
              titleColor={isDestructive ? 'danger' : 'text'}
              trailing={null}
              onPress={() => {
                onDismiss();
                onPress();
              }}
            />
          ))}
      </Column>
    </Sheet>
  );
}
