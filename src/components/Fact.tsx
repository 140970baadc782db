import type { ReactElement } from 'react';
import { Hint } from './Hint';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';

export function Fact({
  icon,
  text,
}: {
  icon: IconName;
  text: string;
}): ReactElement {
  return (
    <Row>
      <Icon name={icon} size={16} />
      <Hint>{text}</Hint>
    </Row>
  );
}
