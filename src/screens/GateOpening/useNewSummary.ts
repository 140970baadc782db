import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { usePreviewScanMutation } from '../../services/scans';

/** Given an exit's code, swaps this screen for a fresh Payment summary. */
export function useNewSummary(
  payload: string | undefined,
  chosenCardId: string | undefined,
): void {
  const navigation = useNavigation<ScreenProps<'GateOpening'>['navigation']>();
  const [previewScan, { data: preview }] = usePreviewScanMutation();

  useEffect(() => {
    if (payload) {
      previewScan(payload);
    }
  }, [payload, previewScan]);

  useEffect(() => {
    if (payload && preview?.direction === 'exit') {
      navigation.replace('PaymentSummary', {
        session: preview.session,
        scan: { payload, quote: preview.quote },
        hasPriceChanged: true,
        chosenCardId,
      });
    }
  }, [chosenCardId, navigation, payload, preview]);
}
