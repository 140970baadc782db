import { carFromBehind, paintOf } from './cars';
import { LAMPLIGHT, WHITE, type Look } from './looks';
import { backdrop, GLOW, parkingSign } from './scenery';
import {
  area,
  fade,
  HEIGHT,
  mix,
  oval,
  place,
  rect,
  repeat,
  stroke,
  WIDTH,
} from './svg';

const CEILING = 190;
const BACK_WALL = 500;
const EYE_LEVEL = 200;
const BAY_MOUTH = 660;
const BAY_WIDTH = 290;
const BAYS = 5;

/** Where a line on the floor that is `bays` from the middle crosses the height `y`. */
function across(bays: number, y: number): number {
  return (
    WIDTH / 2 + (bays * BAY_WIDTH * (y - EYE_LEVEL)) / (BAY_MOUTH - EYE_LEVEL)
  );
}

function floorStrip(from: number, to: number): string {
  return `M${across(from, BACK_WALL)} ${BACK_WALL}H${across(to, BACK_WALL)}L${across(to, BAY_MOUTH)} ${BAY_MOUTH}H${across(from, BAY_MOUTH)}Z`;
}

export function drawDeck(look: Look): string[] {
  const freeBay = (look.seed % 3) - 1;
  return [
    backdrop(look, 450, 190),
    ...floor(look),
    area(floorStrip(freeBay - 0.45, freeBay + 0.45), look.accent, 0.6),
    ...backWall(look),
    ...ceiling(look),
    repeat(BAYS, index => {
      const bay = index - (BAYS - 1) / 2;
      const x = across(bay, 625);
      return [
        stroke(`M${x} 150V206`, look.shade, 3),
        rect([x - 15, 202, 30, 11, 4], look.shade),
        rect([x - 11, 211, 22, 10, 5], bay === freeBay ? '#2fe08a' : '#ff5a5a'),
        bay === freeBay
          ? ''
          : place(
              { x, y: 625, scale: 1.04 },
              carFromBehind(look, paintOf(look, index)),
            ),
      ];
    }),
  ];
}

function floor({ wall, shade }: Look): string[] {
  const concrete = mix(wall, '#c5cad3', 0.6);
  return [
    fade('floor', [mix(concrete, shade, 0.4), mix(concrete, shade, 0.8)]),
    rect([0, BACK_WALL, WIDTH, HEIGHT - BACK_WALL], 'url(#floor)'),
    repeat(3, pool => oval([200 + pool * 400, 690, 300, 80], GLOW, 0.35)),
    repeat(BAYS + 1, line =>
      area(
        floorStrip(line - BAYS / 2 - 0.014, line - BAYS / 2 + 0.014),
        WHITE,
        0.85,
      ),
    ),
    repeat(2, arrow =>
      place({ x: 230 + arrow * 520, y: 734 }, [
        area('M4-8H150V-24L230 0L150 26V9H0Z', WHITE, 0.65),
      ]),
    ),
  ];
}

function backWall(look: Look): string[] {
  const { wall, shade, accent } = look;
  return [
    stroke(`M0 404H${WIDTH}`, mix(wall, shade, 0.7), 4),
    rect([0, 424, WIDTH, BACK_WALL - 424], mix(wall, shade, 0.25)),
    rect([0, 420, WIDTH, 9], wall),
    repeat(4, column =>
      place({ x: across(column * 2 - 3, BACK_WALL), y: CEILING }, [
        rect([-34, 0, 68, 322], mix(wall, shade, 0.08)),
        rect([-34, 170, 68, 152], accent),
        rect([-34, 152, 68, 8], accent),
        rect([24, 0, 10, 322], shade, 0.2),
        area('M-34 0H34V44L-34 20Z', shade, 0.22),
        place({ x: -4, y: 100, scale: 0.46 }, parkingSign(look)),
      ]),
    ),
  ];
}

function ceiling({ wall, shade, accent }: Look): string[] {
  return [
    fade('ceiling', [mix(wall, shade, 0.82), mix(wall, shade, 0.5)]),
    rect([0, 0, WIDTH, CEILING], 'url(#ceiling)'),
    repeat(4, beam => {
      const far = across(beam * 2 - 3, BACK_WALL);
      const near = across(beam * 2 - 3, HEIGHT);
      return area(`M${far - 34} 170h68L${near + 64} 0h-128Z`, shade, 0.35);
    }),
    rect([0, 160, WIDTH, 32], mix(wall, shade, 0.4)),
    rect([0, 138, WIDTH, 8], mix(accent, shade, 0.2)),
    repeat(3, lamp => [
      oval([70 + lamp * 530, 76, 240, 90], GLOW, 0.7),
      rect([lamp * 530 - 30, 62, 200, 14, 7], mix(LAMPLIGHT, WHITE, 0.7)),
    ]),
  ];
}
