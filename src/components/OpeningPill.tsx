import type { Opening } from '@liftlane/core/api/hours';
import {
  formatDuration,
  minutesBetween,
  MS_PER_MINUTE,
} from '@liftlane/core/duration';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerTime } from '../hooks/useServerTime';
import { Pill } from './Pill';

const CLOSING_SOON_MINUTES = 60;

interface Props {
  opening: Opening;
  /** Shows nothing for a garage that is open and not about to close. */
  warningOnly?: boolean;
}

export function OpeningPill({
  opening,
  warningOnly,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const now = new Date(useServerTime(MS_PER_MINUTE));
  const minutesLeft = opening.closesAt
    ? minutesBetween(now, new Date(opening.closesAt))
    : Infinity;
  const hasOpenedSince =
    opening.opensAt !== null && new Date(opening.opensAt) <= now;

  if (minutesLeft === 0 || !(opening.openNow || hasOpenedSince)) {
    return <Pill tone="neutral" label={t('garages.closed')} />;
  }
  if (minutesLeft <= CLOSING_SOON_MINUTES) {
    return (
      <Pill
        tone="caution"
        label={t('garages.closesIn', { length: formatDuration(minutesLeft) })}
      />
    );
  }
  return warningOnly ? null : <Pill tone="good" label={t('garages.openNow')} />;
}
