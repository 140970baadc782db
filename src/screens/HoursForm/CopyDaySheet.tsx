import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { WeekdayChips } from '../../components/WeekdayChips';
import { WEEK, weekdayName } from '../../utils/times';

interface Props {
  from: number;
  onCopy: (weekdays: number[]) => void;
  onClose: () => void;
}

export function CopyDaySheet({ from, onCopy, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const otherDays = WEEK.filter(weekday => weekday !== from);
  const [chosen, setChosen] = useState(otherDays);
  return (
    <Sheet
      title={t('hoursForm.copy', { day: weekdayName(from) })}
      onClose={onClose}
    >
      <WeekdayChips offered={otherDays} chosen={chosen} onChange={setChosen} />
      <Button
        label={t('hoursForm.copyTo', { count: chosen.length })}
        disabled={chosen.length === 0}
        onPress={() => onCopy(chosen)}
      />
    </Sheet>
  );
}
