import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { QueryResult } from '../../components/Loaded';
import type { HostedPageProps } from '../../device/Device';
import { useToast } from '../../hooks/useToast';
import { useCardsQuery, useStartCardSetupMutation } from '../../services/cards';

/** Runs the provider's hosted page, and closes the screen when that reaches our return address. */
export function useCardSetup(): QueryResult<HostedPageProps> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const cards = useCardsQuery(undefined, { refetchOnMountOrArgChange: false });
  const [countBefore] = useState(cards.data?.length ?? 0);
  const [startSetup, { data: setup, error }] = useStartCardSetupMutation();
  const [pageState, setPageState] = useState<'open' | 'failed' | 'returned'>(
    'open',
  );

  useEffect(() => {
    startSetup();
  }, [startSetup]);

  // The return address proves nothing, so the server is asked whether a card was saved.
  const finish = useEffectEvent(async () => {
    const { data = [], error: failure } = await cards.refetch();
    if (failure) {
      toast.failure(failure);
    } else if (data.length > countBefore) {
      toast.success(t('cards.saved'));
    } else {
      toast.problem(t('cards.notSaved'));
    }
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });
  useEffect(() => {
    if (pageState === 'returned') {
      finish();
    }
  }, [pageState]);

  function refetch(): void {
    setPageState('open');
    startSetup();
  }

  if (pageState === 'failed') {
    return {
      error: { code: 'payments_unavailable', message: t('cards.pageFailed') },
      refetch,
    };
  }
  if (!setup || pageState === 'returned') {
    return { error, refetch };
  }
  const data: HostedPageProps = {
    url: setup.url,
    onError: () => setPageState('failed'),
    shouldLoad(url) {
      const hasReturned = url.startsWith(setup.returnUrl);
      if (hasReturned) {
        setPageState('returned');
      }
      return !hasReturned;
    },
  };
  return { data, refetch };
}
