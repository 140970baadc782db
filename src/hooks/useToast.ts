import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { describeFailure } from '../services/failure';

interface Toaster {
  success: (message: string) => void;
  problem: (message: string) => void;
  failure: (error: unknown) => void;
}

function show(type: 'success' | 'error', message: string): void {
  Toast.show({ type, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

export function useToast(): Toaster {
  const { t } = useTranslation();
  return useMemo(
    () => ({
      success: message => show('success', message),
      problem: message => show('error', message),
      failure: error => show('error', describeFailure(t, error)),
    }),
    [t],
  );
}
