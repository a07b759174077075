import { formatReference, idSchema, isLiveTaxDocument, type Load } from '@eixo/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { LoadPickerField } from '@/entities/load';
import {
  ImportProblems,
  type InvoiceFiles,
  LoadDraftCard,
  useInvoiceFiles,
  useInvoiceImport,
  useSaveImport,
} from '@/features/invoices';
import { ActionError } from '@/shared/feedback';
import { SwitchRow, useZodForm } from '@/shared/form';
import { goBack } from '@/shared/navigation';
import { useRecord } from '@/shared/session';
import {
  ButtonRow,
  DetailHeader,
  EmptyState,
  Notice,
  QueryView,
  Section,
  SegmentedControl,
} from '@/shared/ui';
import { Screen } from '@/widgets/screen';

const TARGETS = ['new', 'existing'] as const;
type Target = (typeof TARGETS)[number];
const targetFormSchema = z.object({ loadId: idSchema.nullable() });

export function InvoiceImportPage(): ReactNode {
  const { t } = useTranslation();
  const invoiceFiles = useInvoiceFiles();
  const { files, pickFiles, readProgress } = invoiceFiles;
  if (files.length > 0) return <ImportPreviewScreen {...invoiceFiles} />;
  if (readProgress !== null) return <ReadingScreen progress={readProgress} />;
  return (
    <Screen title={t('invoices.title')}>
      <EmptyState
        icon="document-attach-outline"
        title={t('invoices.emptyTitle')}
        hint={t('invoices.emptyHint')}
        action={{ label: t('invoices.chooseFiles'), isLoading: pickFiles.isRunning, onPress: pickFiles.run }}
      />
    </Screen>
  );
}

function ReadingScreen({ progress }: { progress: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('invoices.title')}>
      <EmptyState
        icon="document-text-outline"
        title={t('invoices.reading')}
        hint={t('invoices.readingProgress', { percent: Math.floor(progress * 100) })}
        progress={progress}
      />
    </Screen>
  );
}

function canTakeInvoices(load: Load): boolean {
  return load.status !== 'cancelled' && !isLiveTaxDocument(load.taxDocument);
}

function ImportPreviewScreen({ files, pickFiles, readProgress, clearFiles }: InvoiceFiles): ReactNode {
  const { t } = useTranslation();
  const { loadId: openedLoadId = null } = useLocalSearchParams<{ loadId?: string }>();
  const [target, setTarget] = useState<Target>(openedLoadId ? 'existing' : 'new');
  const { control } = useZodForm(targetFormSchema, { loadId: openedLoadId });
  const loadId = useWatch({ control, name: 'loadId' });
  const targetLoad = useRecord('loads', target === 'existing' ? loadId : null).data ?? null;
  const reference = targetLoad && formatReference('loads', targetLoad.number);
  const hasTarget = target === 'new' || (targetLoad !== null && canTakeInvoices(targetLoad));

  const { preview, includesDuplicates, setIncludesDuplicates, changePayer } = useInvoiceImport(
    files,
    targetLoad,
  );
  const drafts = hasTarget ? (preview.data?.drafts ?? []) : [];
  const save = useSaveImport({
    drafts,
    targetLoad,
    onSaved: ([firstId, ...otherIds]) => {
      if (firstId === openedLoadId) goBack();
      else router.dismissTo(otherIds.length > 0 ? '/loads' : `/loads/${firstId}`);
    },
  });
  const saveLabel =
    target === 'new' ? t('invoices.createLoads', { count: drafts.length || 1 }) : t('invoices.addToLoad');

  if (readProgress !== null) return <ReadingScreen progress={readProgress} />;

  // The preview would list the invoices of each created load as duplicates.
  if (save.progress) {
    return (
      <Screen title={t('invoices.title')}>
        <EmptyState
          icon="cloud-upload-outline"
          title={t('invoices.creating', { count: save.progress.loadCount })}
          hint={t('invoices.creatingProgress', save.progress)}
          progress={save.progress.createdCount / save.progress.loadCount}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('invoices.title')}
      bottomBar={
        <>
          <ActionError action={save} />
          <ButtonRow
            buttons={[
              {
                label: t('invoices.addFiles'),
                variant: 'secondary',
                isLoading: pickFiles.isRunning,
                onPress: pickFiles.run,
              },
              {
                label: saveLabel,
                variant: drafts.length > 0 ? 'primary' : 'blocked',
                isLoading: save.isRunning,
                onPress: save.run,
              },
            ]}
          />
        </>
      }
    >
      <DetailHeader
        headline={t('invoices.headline', { count: files.flatMap(({ invoices }) => invoices).length })}
        subtitle={t('invoices.fileCount', { count: files.length })}
      />
      <SegmentedControl<Target>
        choices={TARGETS.map((value) => ({ value, label: t(`invoices.targets.${value}`) }))}
        value={target}
        onChange={setTarget}
      />
      {target === 'existing' && (
        <LoadPickerField control={control} name="loadId" label={t('invoices.load')} />
      )}
      {targetLoad && !hasTarget && (
        <Notice tone="warning" message={t('invoices.lockedLoad', { reference })} />
      )}
      <QueryView query={preview}>
        {({ skippedInvoices, hasKeysOnOtherLoads }) => (
          <>
            <ImportProblems files={files} skippedInvoices={skippedInvoices}>
              {hasKeysOnOtherLoads && (
                <SwitchRow
                  label={t('invoices.includeDuplicates')}
                  hint={t('invoices.includeDuplicatesHint')}
                  value={includesDuplicates}
                  onChange={setIncludesDuplicates}
                />
              )}
            </ImportProblems>
            <Section
              title={reference ? t('invoices.loadAfterImport', { reference }) : t('invoices.preview')}
              action={{ label: t('invoices.startOver'), onPress: clearFiles }}
            >
              {drafts.map((draft) => (
                <LoadDraftCard
                  key={draft.id}
                  draft={draft}
                  onChangePayer={(change) => changePayer(draft, change)}
                />
              ))}
              {drafts.length === 0 && (
                <Notice tone="neutral" message={t(hasTarget ? 'invoices.noDrafts' : 'invoices.chooseLoad')} />
              )}
            </Section>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
