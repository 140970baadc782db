import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { describeFailure } from '../services/failure';

// A toast covers the top of the screen, and good news is quickly read.
const SHOWN_MS = { success: 1800, error: 5000 };

interface Toaster {
  success: (message: string) => void;
  problem: (message: string) => void;
  failure: (error: unknown) => void;
}

function show(type: 'success' | 'error', message: string): void {
  Toast.show({ type, text1: message, visibilityTime: SHOWN_MS[type] });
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
