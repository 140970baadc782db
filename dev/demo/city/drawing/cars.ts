import { LAMPLIGHT, WHITE, type Look } from './looks';
import { area, cycle, mix, oval, place, rect, repeat, stroke } from './svg';

const PAINTS = [
  '#f1f3f5',
  '#d9483b',
  '#3a6ea8',
  '#f0b63f',
  '#55627a',
  '#4c9c8b',
  '#b9c2cf',
];
const TYRE = '#12151d';
const TAIL_LIGHT = '#ff4d4d';

export function paintOf(look: Look, car: number): string {
  return mix(cycle(PAINTS, look.seed + car), look.shade, look.night ? 0.15 : 0);
}

/** Facing right, 400 long, with its origin on the ground under the tail. */
export function carFromSide({ shade, sky }: Look, paint: string): string[] {
  const crease = mix(paint, shade, 0.3);
  return [
    oval([200, 0, 215, 9], TYRE, 0.35),
    area(
      'M14-24Q0-26 0-46L4-82Q6-92 20-96L60-132Q70-141 96-142H196Q222-141 242-128L294-96Q362-90 386-76Q400-68 400-46Q400-26 388-24Z',
      paint,
    ),
    area('M0-46H400Q400-26 388-24H14Q0-26 0-46', shade, 0.25),
    area(
      'M46-97L74-125Q81-131 98-131H196Q217-130 233-120L271-95Z',
      mix(shade, sky[0], 0.25),
    ),
    area('M186-131H204L180-96H162Z', WHITE, 0.15),
    stroke('M160-133V-95M92-133L82-95', paint, 8),
    stroke('M160-92V-36M272-90Q276-60 266-36M22-82Q200-82 350-76', crease, 1.5),
    stroke('M172-73H188M96-73H112', crease, 5),
    area('M362-80Q386-76 395-63L368-66Z', LAMPLIGHT),
    area('M4-84H30L24-72H3Z', TAIL_LIGHT),
    rect([248, -104, 20, 13, 5], crease),
    repeat(2, axle =>
      place({ x: 82 + axle * 238, y: -33 }, [
        area('M-39 9A40 40 0 1 1 39 9Z', mix(shade, TYRE, 0.4)),
        oval([0, 0, 33], TYRE),
        oval([0, 0, 22], '#cfd6df'),
        repeat(5, spoke =>
          place({ x: 0, y: 0, degrees: spoke * 72 }, [
            area('M0-6L-7-18Q0-21 7-18Z', shade),
          ]),
        ),
      ]),
    ),
  ];
}

/** 200 wide, with its origin on the ground under the middle. */
export function carFromBehind({ shade, sky }: Look, paint: string): string[] {
  return [
    oval([0, -2, 122, 13], TYRE, 0.4),
    rect([-94, -44, 34, 44, 9], TYRE),
    rect([60, -44, 34, 44, 9], TYRE),
    rect([-108, -120, 216, 14, 7], mix(paint, shade, 0.35)),
    area(
      'M-88-22Q-100-22-100-40V-82Q-100-98-88-108L-70-152Q-66-162-50-163Q0-167 50-163Q66-162 70-152L88-108Q100-98 100-82V-40Q100-22 88-22Z',
      paint,
    ),
    area(
      'M-74-110L-61-146Q-59-151-50-152H50Q59-151 61-146L74-110Q0-105-74-110Z',
      mix(shade, sky[0], 0.2),
    ),
    area('M-12-152H18L-10-108H-40Z', WHITE, 0.13),
    area('M-100-54H100V-40Q100-22 88-22H-88Q-100-22-100-40Z', shade, 0.3),
    rect([-96, -93, 192, 15, 7], shade, 0.75),
    rect([-93, -90, 46, 9, 4], TAIL_LIGHT),
    rect([47, -90, 46, 9, 4], TAIL_LIGHT),
    rect([-22, -70, 44, 18, 3], mix(WHITE, shade, 0.15)),
    rect([-66, -34, 132, 12, 5], shade, 0.8),
  ];
}
