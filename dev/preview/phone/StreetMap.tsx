import type { Position } from '@liftlane/core/api/fields';
import type { MouseEvent, ReactElement } from 'react';
import { colors } from '../../../src/constants/theme';
import type { MapProps } from '../../../src/device/Device';
import { DEMO_POSITION, RIVER, STREETS } from '../../demo/city/streets';

// Metres to a degree, at the demo city's latitude.
const EAST = 82_900;
const SOUTH = -111_100;
const PIN = 'M0 0C-3-5-7-9-7-14a7 7 0 0 1 14 0C7-9 3-5 0 0z';

function project({ lat, lon }: Position): [x: number, y: number] {
  return [(lon - DEMO_POSITION.lon) * EAST, (lat - DEMO_POSITION.lat) * SOUTH];
}

/** The start and length of a stretch that holds every value, with room around them. */
function cover(values: number[]): [start: number, length: number] {
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const length = Math.max(600, (high - low) * 1.7);
  return [(low + high - length) / 2, length];
}

/** A drawing of the demo city. */
export function StreetMap({
  pins,
  selectedPinId,
  driver,
  focus,
  onPinPress,
  onMapPress,
}: MapProps): ReactElement {
  const inView = (focus.length > 0 ? focus : [DEMO_POSITION]).map(project);
  const [left, width] = cover(inView.map(([x]) => x));
  const [top, height] = cover(inView.map(([, y]) => y));
  const at = (position: Position): string =>
    `translate(${project(position)}) scale(${Math.max(width / 260, height / 170)})`;

  function reportPress({
    clientX,
    clientY,
    currentTarget,
  }: MouseEvent<SVGSVGElement>): void {
    const { x, y } = new DOMPoint(clientX, clientY).matrixTransform(
      currentTarget.getScreenCTM()?.inverse(),
    );
    onMapPress?.({
      lat: DEMO_POSITION.lat + y / SOUTH,
      lon: DEMO_POSITION.lon + x / EAST,
    });
  }

  return (
    <svg
      className="fill"
      viewBox={`${left} ${top} ${width} ${height}`}
      style={{ background: '#e9e7e2' }}
      onClick={reportPress}
    >
      <polyline
        points={RIVER.map(project).join(' ')}
        fill="none"
        stroke="#a9cfee"
        strokeWidth={70}
      />
      {STREETS.map(({ points }, index) => (
        <polyline
          key={index}
          points={points.map(project).join(' ')}
          fill="none"
          stroke="white"
          strokeWidth={18}
        />
      ))}
      {driver && (
        <circle
          transform={at(driver)}
          r={5}
          fill={colors.blue}
          stroke="white"
          strokeWidth={2}
        />
      )}
      {pins.map(pin => (
        <path
          key={pin.id}
          role="button"
          aria-label={`Pin of ${pin.title}`}
          d={PIN}
          transform={at(pin)}
          stroke="white"
          fill={pin.id === selectedPinId ? colors.accent : colors.brand}
          onClick={event => {
            event.stopPropagation();
            onPinPress?.(pin.id);
          }}
        />
      ))}
    </svg>
  );
}
