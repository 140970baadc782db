import type { ReactElement } from 'react';
import { WEEK, weekdayName } from '../utils/times';
import { Chip } from './Chip';
import { Row } from './Row';

interface Props {
  offered?: number[];
  chosen: number[];
  onChange: (weekdays: number[]) => void;
}

export function WeekdayChips({
  offered = WEEK,
  chosen,
  onChange,
}: Props): ReactElement {
  function toggle(weekday: number): void {
    onChange(
      chosen.includes(weekday)
        ? chosen.filter(day => day !== weekday)
        : [...chosen, weekday],
    );
  }

  return (
    <Row wrap>
      {offered.map(weekday => (
        <Chip
          key={weekday}
          role="checkbox"
          label={weekdayName(weekday, 'ddd')}
          isChosen={chosen.includes(weekday)}
          onPress={() => toggle(weekday)}
        />
      ))}
    </Row>
  );
}
