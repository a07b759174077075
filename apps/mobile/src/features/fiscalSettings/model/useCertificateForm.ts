import { type UploadCertificateRequest, uploadCertificateRequestSchema } from '@eixo/domain';
import { useTranslation } from 'react-i18next';

import { type InlineAction, useFeedback } from '@/shared/feedback';
import { type Form, leaveSavedForm, useSubmit, useZodForm } from '@/shared/form';
import { useWorkspace } from '@/shared/session';

export function useCertificateForm(): { form: Form<UploadCertificateRequest>; submit: InlineAction } {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { showMessage } = useFeedback();
  const form = useZodForm(uploadCertificateRequestSchema, { fileBase64: '', password: '' });
  const submit = useSubmit(form, async (request) => {
    await workspace.call('uploadFiscalCertificate', request);
    showMessage(t('sefaz.certificate.uploaded'));
    leaveSavedForm(form);
  });
  return { form, submit };
}
