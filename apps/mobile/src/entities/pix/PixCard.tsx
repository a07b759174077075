import { buildPixPayload, renderPixQrSvg } from '@eixo/domain';
import { router } from 'expo-router';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { useAction, useFeedback } from '@/shared/feedback';
import { useFormatter } from '@/shared/i18n';
import { useServices } from '@/shared/services';
import { useCompany } from '@/shared/session';
import { Button, Card, Column, Inline, Row, RowGroup, Text } from '@/shared/ui';

const QR_SIZE = 136;

/** The company's Pix code for `amountCents`, or a link to the settings while it has no key. */
export function PixCard({ amountCents, reference }: { amountCents: number; reference: string }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { documents } = useServices();
  const { showMessage } = useFeedback();
  const payload = buildPixPayload(useCompany(), amountCents, reference);
  const copyPayload = useAction(async (text: string) => {
    await documents.copyText(text);
    showMessage(t('finance.pix.copied'));
  });

  if (!payload) {
    return (
      <RowGroup>
        <Row
          icon="qr-code-outline"
          title={t('finance.pix.setUpTitle')}
          subtitle={t('finance.pix.setUpHint')}
          onPress={() => router.push('/company/details')}
        />
      </RowGroup>
    );
  }
  return (
    <Card>
      <Text weight="semibold">{t('finance.pix.amount', { amount: formatMoney(amountCents) })}</Text>
      <Inline gap="md">
        <PixQrCode payload={payload} />
        <Column fill>
          <Text variant="caption" color="muted" numberOfLines={6}>
            {payload}
          </Text>
        </Column>
      </Inline>
      <Button
        label={t('finance.pix.copy')}
        icon="copy-outline"
        variant="secondary"
        onPress={() => copyPayload.run(payload)}
      />
    </Card>
  );
}

function PixQrCode({ payload }: { payload: string }): ReactNode {
  const { t } = useTranslation();
  const svg = useMemo(() => renderPixQrSvg(payload), [payload]);
  return (
    <View accessible role="img" aria-label={t('finance.pix.qrCode')}>
      <SvgXml xml={svg} width={QR_SIZE} height={QR_SIZE} />
    </View>
  );
}
