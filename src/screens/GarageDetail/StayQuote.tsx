import { addMinutes, MS_PER_MINUTE } from '@liftlane/core/duration';
import { skipToken } from '@reduxjs/toolkit/query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Loaded } from '../../components/Loaded';
import { QuoteRows } from '../../components/QuoteRows';
import { Section } from '../../components/Section';
import { StayLengthChoice } from '../../components/StayLengthChoice';
import { useServerTime } from '../../hooks/useServerTime';
import { useQuoteQuery } from '../../services/garages';
import { styles } from './styles';

export function StayQuote({
  garageId,
  firstMinutes,
}: {
  garageId: string;
  firstMinutes?: number;
}): ReactElement {
  const { t } = useTranslation();
  const [minutes, setMinutes] = useState(firstMinutes);
  const now = new Date(useServerTime(MS_PER_MINUTE));
  const query = useQuoteQuery(
    minutes
      ? {
          garageId,
          from: now.toISOString(),
          to: addMinutes(now, minutes).toISOString(),
        }
      : skipToken,
  );
  // After a failure, `data` is still the price of the length chosen before.
  const data = query.error ? undefined : query.data;

  return (
    <Section title={t('garages.howLong')}>
      <StayLengthChoice minutes={minutes} onChange={setMinutes} />
      {minutes !== undefined && (
        <Loaded query={{ ...query, data }} skeletonCards={1}>
          {quote => (
            <View style={styles.lines}>
              <QuoteRows quote={quote} />
            </View>
          )}
        </Loaded>
      )}
    </Section>
  );
}
