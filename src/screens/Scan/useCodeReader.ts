import type { ScanPreview } from '@liftlane/core/api/parking';
import { isInProgress } from '@liftlane/core/stay';
import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Vibration } from 'react-native';
import { describeFailure } from '../../services/failure';
import { usePreviewScanMutation } from '../../services/scans';

const BUZZ_MS = 40;

interface CodeReader {
  read: (payload: string) => void;
  isChecking: boolean;
  refusal?: string;
  scanAgain: () => void;
}

/** Sends each code that the camera sees to the server once, and goes on to its next step. */
export function useCodeReader(): CodeReader {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [previewScan, { isLoading, error, reset }] = usePreviewScanMutation();
  // Refs, because the camera calls many times before the next render.
  const codesTried = useRef(new Set<string>());
  const isBusy = useRef(false);

  function goOn(payload: string, preview: ScanPreview): void {
    if (preview.direction === 'entry') {
      navigation.navigate('VehiclePick', { ...preview, payload });
    } else if (isInProgress(preview.session)) {
      navigation.navigate('PaymentSummary', {
        session: preview.session,
        scan: { payload, quote: preview.quote },
      });
    } else {
      navigation.navigate('Invoice', {
        sessionId: preview.session.id,
        isReceipt: true,
      });
    }
  }

  async function read(payload: string): Promise<void> {
    if (isBusy.current || codesTried.current.has(payload)) {
      return;
    }
    codesTried.current.add(payload);
    isBusy.current = true;
    Vibration.vibrate(BUZZ_MS);
    const reply = await previewScan(payload);
    if (reply.data) {
      goOn(payload, reply.data);
    } else {
      isBusy.current = false;
      AccessibilityInfo.announceForAccessibility(
        describeFailure(t, reply.error),
      );
    }
  }

  function scanAgain(): void {
    codesTried.current.clear();
    reset();
  }

  return {
    read,
    scanAgain,
    isChecking: isLoading,
    refusal: error && describeFailure(t, error),
  };
}
