import { type DomainError, type TaxDocumentKind } from '@eixo/domain';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingFieldList } from '@/entities/fiscalSettings';
import { useIssueTaxDocument } from '@/features/taxDocuments';
import { ActionError } from '@/shared/feedback';
import { useErrorMessage } from '@/shared/i18n';
import { canOpenRoute } from '@/shared/navigation';
import { useCurrentUser } from '@/shared/session';
import { Button, Notice, Text } from '@/shared/ui';

const FISCAL_SETTINGS_PATH = '/company/fiscal';

/** A load can have 2,000 malformed keys. */
const MAX_SHOWN_PROBLEM_COUNT = 5;

export interface IssuePanelProps {
  kind: TaxDocumentKind;
  subjectId: string;
  /** The broken issuance rules. They are shown when Issue is pressed, and nothing is sent. */
  problems: DomainError[];
  /** The form that fixes `problems`. */
  editPath?: string;
  isCorrection: boolean;
}

export function IssuePanel({
  kind,
  subjectId,
  problems,
  editPath,
  isCorrection,
}: IssuePanelProps): ReactNode {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const getErrorMessage = useErrorMessage();
  const issue = useIssueTaxDocument(kind, subjectId);
  const [showsProblems, setShowsProblems] = useState(false);

  return (
    <>
      {showsProblems &&
        problems
          .slice(0, MAX_SHOWN_PROBLEM_COUNT)
          .map((problem) => (
            <Notice
              key={problem.message}
              tone="danger"
              message={getErrorMessage(problem)}
              action={
                editPath !== undefined && { label: t('fiscal.fix'), onPress: () => router.push(editPath) }
              }
            />
          ))}
      {issue.missingFields.length > 0 && (
        <>
          <Text role="alert" variant="detail" color="muted">
            {t('fiscal.missingFields', { count: issue.missingFields.length })}
          </Text>
          <MissingFieldList fields={issue.missingFields} />
        </>
      )}
      {issue.error?.code === 'sefaz.notSetUp' && canOpenRoute(role, FISCAL_SETTINGS_PATH) ? (
        <Notice
          tone="warning"
          message={t('sefaz.notSetUp')}
          action={{ label: t('sefaz.open'), onPress: () => router.push(FISCAL_SETTINGS_PATH) }}
        />
      ) : (
        <ActionError action={issue} />
      )}
      <Button
        label={isCorrection ? t('fiscal.issueAgain') : t(`fiscal.${kind}.issue`)}
        variant="secondary"
        icon="paper-plane-outline"
        isLoading={issue.isRunning}
        onPress={problems.length > 0 ? () => setShowsProblems(true) : issue.run}
      />
    </>
  );
}
