import type { ComponentProps, ReactElement } from 'react';
import { AppText } from './AppText';

/** Small, secondary text. */
export function Hint(props: ComponentProps<typeof AppText>): ReactElement {
  return <AppText variant="detail" color="secondaryText" {...props} />;
}
