import { FISCAL_SETTING_SECTIONS, type FiscalSettingName, type MissingField } from '@eixo/domain';

/** These are obtained with an action on the record's detail screen, not typed into its form. */
const DETAIL_SCREEN_FIELDS: MissingField['field'][] = ['transportDocument', 'ciot', 'loads'];

/** The route on which a user supplies the missing value. */
export function getFieldPath({ collection, id, field }: MissingField): string {
  if (collection === 'companies') return '/company/details';
  if (collection === 'fiscalSettings')
    return `/company/fiscal/${FISCAL_SETTING_SECTIONS[field as FiscalSettingName]}`;
  if (DETAIL_SCREEN_FIELDS.includes(field)) return `/${collection}/${id}`;
  const isInFiscalSection = /^(sender|recipient|productCode)/.test(field);
  return `/${collection}/${id}/edit${isInFiscalSection ? '?section=fiscal' : ''}`;
}
