import { DomainError, MAX_CERTIFICATE_BYTES, type UploadCertificateRequest } from '@eixo/domain';
import { type ReactNode, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/shared/feedback';
import { ButtonField, TextField } from '@/shared/form';
import { useServices } from '@/shared/services';
import { Notice } from '@/shared/ui';

export function CertificateFields({ control }: { control: Control<UploadCertificateRequest> }): ReactNode {
  const { t } = useTranslation();
  const { documents } = useServices();
  const { field, fieldState } = useController({ control, name: 'fileBase64' });
  const [fileName, setFileName] = useState<string | null>(null);

  const pickFile = useAction(async () => {
    const [file] = await documents.pickFiles({ multiple: false });
    if (!file) return;
    if (file.byteCount > MAX_CERTIFICATE_BYTES) throw new DomainError('sefaz.invalidCertificate');
    field.onChange(btoa(Array.from(await file.readBytes(), (byte) => String.fromCharCode(byte)).join('')));
    setFileName(file.fileName);
  });

  return (
    <>
      <ButtonField
        label={t('sefaz.certificate.file')}
        hint={t('sefaz.certificate.chooseFile')}
        valueText={fileName}
        icon="attach"
        errorCode={fieldState.error?.message}
        onPress={pickFile.run}
      />
      <TextField
        control={control}
        name="password"
        kind="password"
        autoComplete="off"
        label={t('sefaz.certificate.password')}
      />
      <Notice tone="neutral" icon="lock-closed" message={t('sefaz.certificate.privacy')} />
    </>
  );
}
