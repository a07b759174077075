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

/** The overflow button and its sheet. `false` entries are skipped; with no action it renders nothing. */
export function ActionMenu({ actions }: { actions: (MenuAction | false)[] }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const availableActions = actions.filter((action) => action !== false);
  if (availableActions.length === 0) return null;

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.actions.more')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('common.actions.more')} onDismiss={() => setIsOpen(false)}>
          <Column gap="none">
            {availableActions.map(({ label, icon, isDestructive, onPress }) => (
              <Row
                key={label}
                title={label}
                icon={icon}
                tone={isDestructive ? 'danger' : 'neutral'}
                titleColor={isDestructive ? 'danger' : 'text'}
                trailing={null}
                onPress={() => {
                  setIsOpen(false);
                  onPress();
                }}
              />
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}
