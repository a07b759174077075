import { DomainError, formatReference, type InvoiceFile, type SkippedInvoice } from '@eixo/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/shared/i18n';
import { Row, RowGroup, Section } from '@/shared/ui';

/** A batch that is picked again has thousands of problems, which would take seconds to render. */
const INITIAL_ROW_COUNT = 20;

interface ImportProblemsProps {
  files: InvoiceFile[];
  skippedInvoices: SkippedInvoice[];
  /** A last row, such as a switch. */
  children?: ReactNode;
}

/** Every file and invoice that the import leaves out, each with its cause. */
export function ImportProblems({ files, skippedInvoices, children }: ImportProblemsProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [limit, setLimit] = useState(INITIAL_ROW_COUNT);
  const fileErrors = files.flatMap(({ fileName, errors }) => errors.map((error) => ({ fileName, ...error })));
  const problemCount = fileErrors.length + skippedInvoices.length;
  if (problemCount === 0) return children && <RowGroup>{children}</RowGroup>;

  return (
    <Section title={t('invoices.leftOut', { count: problemCount })}>
      <RowGroup>
        {fileErrors.slice(0, limit).map(({ fileName, code, params }, index) => (
          <Row
            key={`error-${index}`}
            icon="close-circle"
            tone="danger"
            title={fileName}
            subtitle={getErrorMessage(new DomainError(code, params))}
          />
        ))}
        {skippedInvoices.slice(0, Math.max(0, limit - fileErrors.length)).map((skipped, index) => (
          <Row
            key={`skipped-${index}`}
            icon="copy-outline"
            tone="warning"
            title={skipped.fileName}
            subtitle={t(`invoices.skipped.${skipped.reason}`, {
              number: skipped.invoice.number,
              reference: skipped.reason === 'onOtherLoad' ? formatReference('loads', skipped.loadNumber) : '',
            })}
          />
        ))}
        {problemCount > limit && (
          <Row
            title={t('invoices.showMore', { remainingCount: problemCount - limit })}
            onPress={() => setLimit(limit * 2)}
          />
        )}
        {children}
      </RowGroup>
    </Section>
  );
}
