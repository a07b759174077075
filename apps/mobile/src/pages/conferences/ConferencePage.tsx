import {
  CONFERENCE_STAGES,
  type ConferenceStage,
  formatReference,
  getOpenConferenceStage,
  LIMITS,
  type Load,
} from '@eixo/domain';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import {
  ConferenceAttachments,
  ConferenceInvoices,
  ConferenceSaveBar,
  getDraftKey,
  ScannerCard,
  useConferenceDraft,
  useDiscardDraft,
  VolumeCounter,
} from '@/features/conferences';
import { Input } from '@/shared/form';
import { goBack } from '@/shared/navigation';
import { useRecord, useWorkspace } from '@/shared/session';
import { useOutboxState } from '@/shared/session/useOutbox';
import { EmptyState, GlovedContext, IconButton } from '@/shared/ui';
import { RecordScreen, Screen } from '@/widgets/screen';

export function ConferencePage(): ReactNode {
  const { t } = useTranslation();
  const { loadId, stage } = useLocalSearchParams<{ loadId: string; stage?: string }>();
  const requestedStage = CONFERENCE_STAGES.find((value) => value === stage);
  return (
    <GlovedContext value>
      <RecordScreen title={t('conferences.detail.title')} query={useRecord('loads', loadId)}>
        {(load) => <StageGate key={`${loadId}/${stage}`} load={load} requestedStage={requestedStage} />}
      </RecordScreen>
    </GlovedContext>
  );
}

/** Decides once, so that a check that has begun can be finished whatever happens to its load. */
function StageGate({ load, requestedStage }: { load: Load; requestedStage?: ConferenceStage }): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useWorkspace();
  const [stage] = useState(() => {
    const openStage = getOpenConferenceStage(load);
    if (!requestedStage || requestedStage === openStage) return openStage;
    return outbox.getDraft(getDraftKey({ loadId: load.id, stage: requestedStage })) ? requestedStage : null;
  });
  if (stage) return <ConferenceForm load={load} stage={stage} />;

  return (
    <Screen title={formatReference('loads', load.number)}>
      <EmptyState
        icon="lock-closed-outline"
        tone="neutral"
        title={t('conferences.check.closedTitle')}
        hint={t('conferences.check.closedHint')}
      />
    </Screen>
  );
}

function ConferenceForm({ load, stage }: { load: Load; stage: ConferenceStage }): ReactNode {
  const { t } = useTranslation();
  const editor = useConferenceDraft(load, stage);
  const isFocused = useIsFocused();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isFieldFocused, setIsFieldFocused] = useState(false);
  const focusHandlers = { onFocus: () => setIsFieldFocused(true), onBlur: () => setIsFieldFocused(false) };
  const isDraftStored = useOutboxState(({ drafts }) => getDraftKey(editor.draft) in drafts);
  const discard = useDiscardDraft(editor.draft, goBack);

  return (
    <Screen
      title={t(`conferences.check.title.${stage}`, { reference: formatReference('loads', load.number) })}
      offlineMessage={t('conferences.check.offline')}
      headerActions={
        isDraftStored && (
          <IconButton
            icon="trash-outline"
            color="muted"
            label={t('conferences.check.discard')}
            onPress={discard.run}
          />
        )
      }
      bottomBar={<ConferenceSaveBar editor={editor} onSheetToggle={setIsSheetOpen} />}
    >
      <ScannerCard
        isPaused={!isFocused || isSheetOpen || discard.isRunning}
        isFieldFocused={isFieldFocused}
        onScan={editor.recordScan}
      />
      <ConferenceInvoices load={load} editor={editor} />
      <VolumeCounter editor={editor} {...focusHandlers} />
      {stage === 'delivery' && (
        <Input
          label={t('conferences.check.receiverName')}
          value={editor.draft.receiverName}
          onChangeText={(receiverName) => editor.updateDraft(() => ({ receiverName }))}
          autoCapitalize="words"
          enterKeyHint="done"
          onSubmitEditing={Keyboard.dismiss}
          {...focusHandlers}
          maxLength={LIMITS.nameLength}
        />
      )}
      <ConferenceAttachments editor={editor} onSheetToggle={setIsSheetOpen} />
    </Screen>
  );
}
