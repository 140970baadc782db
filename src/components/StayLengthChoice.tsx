import { formatDuration } from '@liftlane/core/duration';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipChoice } from './ChipChoice';

const STAY_MINUTES = [30, 60, 120, 180, 240, 480, 720, 1440, 2880, 10_080];

interface Props {
  minutes?: number;
  /** Tapping the chosen length again clears it. */
  onChange: (minutes?: number) => void;
}

export function StayLengthChoice({ minutes, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipChoice
      label={t('garages.howLong')}
      options={STAY_MINUTES}
      labelOf={formatDuration}
      chosen={minutes}
      onChoose={tapped => onChange(tapped === minutes ? undefined : tapped)}
    />
  );
}
