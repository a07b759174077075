import type { MissingField } from '@eixo/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { canOpenRoute } from '@/shared/navigation';
import { useCurrentUser } from '@/shared/session';
import { Icon, Row, RowGroup } from '@/shared/ui';

import { getFieldPath } from './getFieldPath';

/** What a tax document lacks, each with a link to the form that has the field. */
export function MissingFieldList({ fields }: { fields: MissingField[] }): ReactNode {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  return (
    <RowGroup>
      {fields.map((missingField) => {
        const { collection, id, field } = missingField;
        const recordName = collection === 'fiscalSettings' ? t('sefaz.title') : missingField.recordName;
        const path = getFieldPath(missingField);
        const canOpen = canOpenRoute(role, path);
        return (
          <Row
            key={`${collection}/${id}/${field}`}
            leading={<Icon name="alert-circle" size={20} color="warning" />}
            title={t(`sefaz.missingFields.${field}`)}
            subtitle={canOpen ? recordName : t('sefaz.askManager', { recordName })}
            onPress={canOpen ? () => router.push(path) : undefined}
          />
        );
      })}
    </RowGroup>
  );
}
