import { type Conference, formatReference } from '@eixo/domain';
import { useTranslation } from 'react-i18next';

import { type Action, useAction } from '@/shared/feedback';
import { useFormatter, useLocale } from '@/shared/i18n';
import { useServices } from '@/shared/services';
import { useCompany, useWorkspace } from '@/shared/session';

import { renderConferenceReport } from './renderConferenceReport';

/** Shares the check as a PDF. It fails when a photo cannot be loaded, rather than leave the photo out. */
export function useShareConference(conference: Conference): Action {
  const { t } = useTranslation();
  const { documents } = useServices();
  const workspace = useWorkspace();
  const context = { t, company: useCompany(), locale: useLocale(), formatter: useFormatter() };

  return useAction(async () => {
    const photos = await Promise.all(conference.photoPaths.map((path) => workspace.photos.readBase64(path)));
    await documents.sharePdf(
      t('conferences.detail.fileName', { reference: formatReference('loads', conference.loadNumber) }),
      renderConferenceReport({ ...context, conference, photos }),
    );
  });
}
