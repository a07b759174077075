import { ACCESS_KEY_LENGTH, formatAccessKey, LIMITS, mergeInvoiceKeys } from '@eixo/domain';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { InvoiceKeyList } from '@/entities/load';
import { useAction, useFeedback } from '@/shared/feedback';
import { type Form, Input } from '@/shared/form';
import { useFormatter } from '@/shared/i18n';
import { useServices } from '@/shared/services';
import { ButtonRow, Section } from '@/shared/ui';

import type { LoadFormValues } from '../model/loadFormValues';

interface InvoiceKeysFieldProps {
  form: Form<LoadFormValues>;
  loadId: string;
  isLocked: boolean;
}

export function InvoiceKeysField({ form, loadId, isLocked }: InvoiceKeysFieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { confirm } = useFeedback();
  const { value: keys, onChange: setKeys } = useController({
    control: form.control,
    name: 'invoiceKeys',
  }).field;

  function removeKey(removedKey: string): void {
    setKeys(keys.filter((key) => key !== removedKey));
  }

  function fixKey(key: string): void {
    removeKey(key);
    const keyText = [form.getValues('keyText'), formatAccessKey(key)].filter(Boolean).join('\n');
    form.setValue('keyText', keyText, { shouldDirty: true });
    form.setFocus('keyText');
  }

  async function removeAllKeys(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('loads.keys.removeAllTitle'),
      message: t('loads.keys.removeAllMessage'),
      confirmLabel: t('loads.keys.removeAll'),
      isDestructive: true,
    });
    if (isConfirmed) setKeys([]);
  }

  return (
    <Section
      title={
        keys.length > 0
          ? t('loads.keys.countedTitle', { keyCount: formatNumber(keys.length) })
          : t('loads.keys.title')
      }
      action={!isLocked && keys.length > 1 && { label: t('loads.keys.removeAll'), onPress: removeAllKeys }}
    >
      {!isLocked && <KeyEntry form={form} keys={keys} onChange={setKeys} />}
      <InvoiceKeyList
        loadId={loadId}
        keys={keys}
        editing={isLocked ? undefined : { onRemove: removeKey, onFix: fixKey }}
      />
    </Section>
  );
}

/** A component of its own, so that a keystroke does not render the list. */
function KeyEntry({
  form,
  keys,
  onChange,
}: {
  form: Form<LoadFormValues>;
  keys: string[];
  onChange(keys: string[]): void;
}): ReactNode {
  const { t } = useTranslation();
  const { documents } = useServices();
  const { showMessage } = useFeedback();
  const { field, fieldState } = useController({ control: form.control, name: 'keyText' });

  function addKeys(text: string): void {
    const mergedKeys = mergeInvoiceKeys(keys, text);
    if (mergedKeys.length > LIMITS.invoiceKeysPerLoad) {
      form.setValue('keyText', text, { shouldDirty: true });
      form.setError('keyText', { message: 'common.tooManyInvoiceKeys' });
      return;
    }
    const addedCount = mergedKeys.length - keys.length;
    form.clearErrors('keyText');
    field.onChange('');
    onChange(mergedKeys);
    showMessage(addedCount > 0 ? t('loads.keys.added', { count: addedCount }) : t('loads.keys.nothingNew'));
  }

  // Text that the keyboard pastes goes straight to the list, since a field with thousands of lines is slow.
  function changeText(text: string): void {
    if (text.length - field.value.length >= ACCESS_KEY_LENGTH) addKeys(text);
    else field.onChange(text);
  }

  const paste = useAction(async () =>
    addKeys(`${field.value}\n${await documents.readClipboardText()}`.trim()),
  );

  return (
    <>
      <Input
        ref={field.ref}
        label={t('loads.keys.label')}
        placeholder={t('loads.keys.placeholder')}
        value={field.value}
        onChangeText={changeText}
        onBlur={field.onBlur}
        errorCode={fieldState.error?.message}
        multiline
        keyboardType="numbers-and-punctuation"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <ButtonRow
        buttons={[
          {
            label: t('loads.keys.paste'),
            icon: 'clipboard-outline',
            variant: 'secondary',
            onPress: paste.run,
          },
          {
            label: t('loads.keys.add'),
            icon: 'add',
            variant: 'secondary',
            onPress: () => (field.value === '' ? form.setFocus('keyText') : addKeys(field.value)),
          },
        ]}
      />
    </>
  );
}
