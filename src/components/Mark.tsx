import { MARK_PATH, MARK_SIZE } from '@liftlane/core/brand';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../constants/theme';

/** White, so it belongs on red. */
export function Mark({ size }: { size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${MARK_SIZE} ${MARK_SIZE}`}>
      <Path d={MARK_PATH} fill={colors.onBrand} fillRule="evenodd" />
    </Svg>
  );
}
