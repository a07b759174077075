import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type InlineAction, useFeedback, useInlineAction } from '@/shared/feedback';
import { useLocale } from '@/shared/i18n';
import { useServices } from '@/shared/services';
import { useToday, useWorkspace } from '@/shared/session';

import { CompanyExport } from './CompanyExport';

const INITIAL_STATUS = { recordCount: 0, progress: 0 };

/** Exports the company's data to the share sheet. Leaving the screen stops it. */
export function useDataExport(): { action: InlineAction; recordCount: number; progress: number } {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const locale = useLocale();
  const today = useToday();
  const { documents } = useServices();
  const { showMessage } = useFeedback();
  const [status, setStatus] = useState(INITIAL_STATUS);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const action = useInlineAction(async () => {
    controllerRef.current = new AbortController();
    setStatus(INITIAL_STATUS);
    await new CompanyExport(workspace, {
      locale,
      signal: controllerRef.current.signal,
      onProgress: setStatus,
      onArchive: (content, partNumber) =>
        documents.shareFile({
          fileName: `eixo-${today}${partNumber > 1 ? `-${partNumber}` : ''}.zip`,
          mimeType: 'application/zip',
          content,
        }),
    }).run();
    showMessage(t('team.export.done'));
  });
  return { action, ...status };
}
