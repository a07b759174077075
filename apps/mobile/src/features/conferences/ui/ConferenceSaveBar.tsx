import { DomainError, isDiscrepancyForced } from '@eixo/domain';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listDifferences } from '@/entities/conference';
import { useAction, useFeedback } from '@/shared/feedback';
import { ButtonRow, type ButtonProps } from '@/shared/ui';

import type { ConferenceEditor } from '../model/useConferenceDraft';
import { DiscrepancySheet } from './DiscrepancySheet';

interface ConferenceSaveBarProps {
  editor: ConferenceEditor;
  /** The scanner must pause while the checker confirms, so that what is saved is what was shown. */
  onSheetToggle(isOpen: boolean): void;
}

/** The result that the count and the scans allow is the wide button on the right. */
export function ConferenceSaveBar({ editor, onSheetToggle }: ConferenceSaveBarProps): ReactNode {
  const { t } = useTranslation();
  const { confirm, showMessage } = useFeedback();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { draft, comparison } = editor;
  const isCounted = draft.volumesCounted !== null;
  const isForced = isCounted ? isDiscrepancyForced(comparison) : comparison.flaggedKeys.length > 0;

  function toggleSheet(isOpen: boolean): void {
    setIsSheetOpen(isOpen);
    onSheetToggle(isOpen);
  }

  function assertComplete(): void {
    if (!isCounted) throw new DomainError('conferences.countRequired');
    if (draft.stage === 'delivery' && draft.receiverName.trim() === '')
      throw new DomainError('conferences.receiverRequired');
  }

  function showSavedCheck(): void {
    showMessage(t('conferences.check.saved'));
    router.replace(`/checks/${draft.id}`);
  }

  async function confirmUnscannedKeys(): Promise<boolean> {
    onSheetToggle(true);
    const isConfirmed = await confirm({
      title: t('conferences.check.unscannedTitle', { count: comparison.unscannedKeys.length }),
      message: t('conferences.check.unscannedMessage'),
      confirmLabel: t('conferences.check.saveAnyway'),
      cancelLabel: t('conferences.check.keepScanning'),
    });
    onSheetToggle(false);
    return isConfirmed;
  }

  const saveOk = useAction(async () => {
    assertComplete();
    if (comparison.unscannedKeys.length > 0 && !(await confirmUnscannedKeys())) return;
    await editor.save('ok', draft.note);
    showSavedCheck();
  });
  const openDiscrepancy = useAction(async () => {
    assertComplete();
    toggleSheet(true);
  });

  function explainBlockedOk(): void {
    const volumesCounted = draft.volumesCounted ?? comparison.volumesExpected;
    const differences = listDifferences(t, { ...comparison, volumesCounted, unscannedKeys: [] }).join(' ');
    showMessage(t('conferences.check.okBlocked', { differences }));
  }

  const buttons: ButtonProps[] = isForced
    ? [
        { label: t('conferences.results.ok'), variant: 'blocked', onPress: explainBlockedOk },
        { label: t('conferences.check.saveDiscrepancy'), onPress: openDiscrepancy.run, style: { flex: 2.2 } },
      ]
    : [
        { label: t('conferences.results.discrepancy'), variant: 'secondary', onPress: openDiscrepancy.run },
        {
          label: t('conferences.check.saveOk'),
          variant: isCounted ? 'primary' : 'blocked',
          onPress: saveOk.run,
          style: { flex: 1.3 },
        },
      ];

  return (
    <>
      <ButtonRow buttons={buttons} />
      {isSheetOpen && (
        <DiscrepancySheet editor={editor} onSaved={showSavedCheck} onDismiss={() => toggleSheet(false)} />
      )}
    </>
  );
}
