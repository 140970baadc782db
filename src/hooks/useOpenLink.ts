import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useToast } from './useToast';

/** Hands an address to the dialler, the maps app or the browser. */
export function useOpenLink(): (url: string) => void {
  const { t } = useTranslation();
  const toast = useToast();
  return url =>
    Linking.openURL(url).catch(() => toast.problem(t('common.noAppForLink')));
}
