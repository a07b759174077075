import { radii, spacing, summaryColors } from '@eixo/design-tokens';
import { createScanDebouncer } from '@eixo/domain';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCameraPermission, ViewfinderButton } from '@/entities/photo';
import { useErrorMessage } from '@/shared/i18n';
import { useServices } from '@/shared/services';
import { defineStyles } from '@/shared/theme';
import { Inline, Notice, SummaryCard, SummaryContext, Text } from '@/shared/ui';

import type { ScanSource } from '../model/draft';
import { SCAN_TONES, type ScanFeedback } from '../model/useConferenceDraft';
import { BarcodeReaderInput } from './BarcodeReaderInput';
import { KeyEntrySheet } from './KeyEntrySheet';

const FEEDBACK_DURATION_MS = 3_000;

interface ScannerCardProps {
  /** Releases the camera and the keyboard focus, each of which only one view can hold. */
  isPaused?: boolean;
  /** Releases only the keyboard focus. */
  isFieldFocused?: boolean;
  onScan(text: string, source: ScanSource): ScanFeedback | Promise<ScanFeedback>;
}

/** Continuous scanning by camera or barcode reader, with a haptic and a message per barcode, or typing. */
export function ScannerCard({
  isPaused = false,
  isFieldFocused = false,
  onScan,
}: ScannerCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const getErrorMessage = useErrorMessage();
  const { capture, openAppSettings } = useServices();
  const { status, isRefused } = useCameraPermission();
  const [isNewScan] = useState(createScanDebouncer);
  const [feedback, setFeedback] = useState<ScanFeedback | null>(null);
  const [isTyping, setIsTyping] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const canScan = status === 'granted' && !hasCameraFailed;

  useEffect(() => {
    if (status === 'undetermined') void capture.cameraPermission.request();
  }, [status, capture]);

  useEffect(() => {
    if (!feedback || isTyping) return;
    const timer = setTimeout(() => setFeedback(null), FEEDBACK_DURATION_MS);
    return () => clearTimeout(timer);
  }, [feedback, isTyping]);

  async function handleScan(text: string, source: ScanSource): Promise<void> {
    let scanFeedback: ScanFeedback;
    try {
      scanFeedback = await onScan(text, source);
    } catch (error) {
      scanFeedback = { outcome: 'unknown', message: getErrorMessage(error) };
    }
    capture.playScanHaptic(scanFeedback.outcome);
    setFeedback(scanFeedback);
  }

  function toggleTyping(isOpen: boolean): void {
    setIsTyping(isOpen);
    setFeedback(null);
  }

  function renderCameraAction(): ReactNode {
    if (status === 'blocked')
      return (
        <ViewfinderButton
          icon="settings-outline"
          label={t('common.actions.openSettings')}
          onPress={openAppSettings}
        />
      );
    if (status !== 'granted')
      return (
        <ViewfinderButton
          icon="camera"
          label={t('conferences.scanner.allow')}
          onPress={capture.cameraPermission.request}
        />
      );
    if (hasCameraFailed)
      return (
        <ViewfinderButton
          icon="refresh"
          label={t('common.actions.retry')}
          onPress={() => setHasCameraFailed(false)}
        />
      );
    return (
      <ViewfinderButton
        icon="flashlight"
        label={t('conferences.scanner.torch')}
        isOn={isTorchOn}
        onPress={() => setIsTorchOn(!isTorchOn)}
      />
    );
  }

  return (
    <SummaryCard style={styles.card}>
      {canScan && !isPaused && !isTyping && (
        <capture.Scanner
          isTorchOn={isTorchOn}
          onBarcode={(text) => void (isNewScan(text, performance.now()) && handleScan(text, 'camera'))}
          onError={() => setHasCameraFailed(true)}
        />
      )}
      {!isPaused && !isTyping && !isFieldFocused && (
        <BarcodeReaderInput onBarcode={(text) => void handleScan(text, 'reader')} />
      )}
      <View style={styles.viewfinder}>
        {isRefused || hasCameraFailed ? (
          <Text variant="detail" color="muted">
            {isRefused ? t('conferences.scanner.denied') : getErrorMessage('conferences.cameraUnavailable')}
          </Text>
        ) : (
          <View aria-hidden style={styles.frame}>
            <View style={styles.aimingLine} />
          </View>
        )}
      </View>
      <Inline justify="space-between" wrap style={styles.controls}>
        <ViewfinderButton
          icon="keypad"
          label={t('conferences.scanner.typeKey')}
          onPress={() => toggleTyping(true)}
        />
        {renderCameraAction()}
      </Inline>
      {feedback && !isTyping && (
        <SummaryContext value={false}>
          <View style={styles.feedback}>
            <Notice isBanner tone={SCAN_TONES[feedback.outcome]} message={feedback.message} />
          </View>
        </SummaryContext>
      )}
      {isTyping && (
        <KeyEntrySheet
          feedback={feedback}
          onKey={(key) => void handleScan(key, 'keyboard')}
          onDismiss={() => toggleTyping(false)}
        />
      )}
    </SummaryCard>
  );
}

const useStyles = defineStyles((palette) => ({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  viewfinder: { paddingHorizontal: spacing.xl, paddingTop: spacing.screen },
  frame: {
    height: 80,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderWidth: 2,
    borderRadius: radii.control,
    borderColor: summaryColors.text,
  },
  aimingLine: { height: 2, backgroundColor: palette.accent },
  // Opaque, so that the labels stay legible over a white invoice.
  controls: { rowGap: 0, paddingHorizontal: spacing.xl, backgroundColor: palette.summary },
  feedback: {
    position: 'absolute',
    top: spacing.xs,
    left: spacing.xs,
    right: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.control,
  },
}));
