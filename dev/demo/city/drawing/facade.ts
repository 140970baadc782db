import { carFromBehind, carFromSide, paintOf } from './cars';
import { LAMPLIGHT, WHITE, type Look } from './looks';
import {
  backdrop,
  GLOW,
  laneSignal,
  leafColour,
  parkingSign,
  tree,
} from './scenery';
import {
  area,
  fade,
  mix,
  noise,
  oval,
  place,
  rect,
  repeat,
  stroke,
  WIDTH,
} from './svg';

const GROUND = 660;
const BAYS = 7;
const BAY_WIDTH = 100;
const FRONTAGE = BAYS * BAY_WIDTH;
const FLOOR_HEIGHT = 82;
const LOBBY_HEIGHT = 140;

export function drawFacade(look: Look): string[] {
  const { wall, shade } = look;
  const left = (WIDTH - FRONTAGE) / 2 - 20;
  return [
    backdrop(look, GROUND, 500),
    fade('inside', [
      mix(shade, LAMPLIGHT, look.night ? 0.95 : 0.05),
      mix(shade, '#e0a466', look.night ? 0.6 : 0.3),
    ]),
    fade('lobby', [LAMPLIGHT, mix(shade, '#f0b070', 0.65)]),
    street(look),
    place({ x: left, y: GROUND - LOBBY_HEIGHT }, building(look)),
    place({ x: 110, y: GROUND + 16, scale: 1.15 }, tree(look)),
    place({ x: 1120, y: GROUND + 16 }, tree(look)),
    place({ x: 1030, y: GROUND + 20 }, [
      oval([-44, -196, 90], GLOW, look.night ? 1 : 0),
      stroke('M0 0V-180Q0-204-26-204H-54', mix(shade, wall, 0.1), 6),
      rect([-60, -202, 32, 7, 3], LAMPLIGHT),
    ]),
    place({ x: 170, y: 752, scale: 0.6 }, carFromSide(look, paintOf(look, 1))),
    place({ x: 790, y: 756, scale: 0.6 }, carFromSide(look, paintOf(look, 6))),
  ];
}

function street({ wall, shade }: Look): string {
  return [
    fade('road', [mix(shade, wall, 0.24), mix(shade, wall, 0.08)]),
    rect([0, GROUND, WIDTH, 140], 'url(#road)'),
    rect([0, GROUND, WIDTH, 28], mix(wall, shade, 0.3)),
    rect([0, GROUND + 28, WIDTH, 8], mix(wall, shade, 0.55)),
    fade('spill', [`${LAMPLIGHT}88`, `${LAMPLIGHT}00`]),
    area(`M450 ${GROUND}h260l110 120H340Z`, 'url(#spill)'),
    repeat(8, dash => rect([dash * 160 + 10, 770, 80, 5, 2], WHITE, 0.45)),
  ].join('');
}

/** Its origin is the top left corner of the ground floor. */
function building(look: Look): string[] {
  const { wall, shade, accent, floors } = look;
  const roof = -floors * FLOOR_HEIGHT;
  const towerHeight = LOBBY_HEIGHT - roof + 56;
  return [
    repeat(3, car =>
      place(
        { x: 50 + car * 210, y: roof - 4, scale: 0.3 },
        carFromSide(look, paintOf(look, car * 2)),
      ),
    ),
    repeat(floors, floor =>
      place(
        { x: 0, y: roof + floor * FLOOR_HEIGHT },
        parkingFloor(look, floor),
      ),
    ),
    rect([-10, roof - 16, FRONTAGE + 10, 18], mix(wall, WHITE, 0.25)),
    ...lobby(look),
    place({ x: FRONTAGE - BAY_WIDTH, y: roof - 56 }, [
      rect([-12, 40, 12, towerHeight - 40], shade, 0.2),
      rect([0, 0, 150, towerHeight], accent),
      rect([130, 0, 20, towerHeight], shade, 0.25),
      repeat(floors, landing =>
        rect([44, 146 + landing * FLOOR_HEIGHT, 42, 50, 3], 'url(#lobby)'),
      ),
      oval([65, 72, 130], GLOW, look.night ? 0.7 : 0),
      place({ x: 65, y: 72, scale: 0.94 }, parkingSign(look)),
    ]),
  ];
}

function parkingFloor(look: Look, floor: number): string[] {
  const { wall, shade } = look;
  return [
    rect([0, 0, FRONTAGE, FLOOR_HEIGHT], 'url(#inside)'),
    repeat(BAYS, bay =>
      place({ x: bay * BAY_WIDTH, y: 0 }, [
        rect([38, 8, 30, 3, 1], look.night ? WHITE : LAMPLIGHT),
        noise(look.seed, floor, bay) < 0.65
          ? place(
              { x: 54, y: 72, scale: 0.3 },
              carFromBehind(look, paintOf(look, floor * 3 + bay * 2)),
            )
          : '',
        rect([0, 0, 9, FLOOR_HEIGHT], mix(wall, shade, 0.2)),
      ]),
    ),
    rect([-6, 58, FRONTAGE + 6, 25], wall),
    rect([-6, 58, FRONTAGE + 6, 3], WHITE, 0.35),
    repeat(BAYS, bay =>
      place({ x: bay * BAY_WIDTH, y: 0 }, [cladding(look, floor + bay)]),
    ),
  ];
}

function cladding(look: Look, step: number): string {
  switch (look.cladding) {
    case 'arches':
      return area(
        'M0-1H101V59H95V34Q95 5 54 5T13 34V59H0Z',
        mix(look.wall, look.shade, 0.1),
      );
    case 'fins':
      return repeat(step % 3 === 0 ? 7 : 0, fin =>
        rect(
          [12 + fin * 13, 0, 7, FLOOR_HEIGHT],
          mix(look.accent, WHITE, fin * 0.07),
        ),
      );
    case 'planters':
      return repeat(step % 2 === 0 ? 9 : 0, plant =>
        rect(
          [
            plant * 10,
            50 - noise(plant, step) * 6,
            15,
            20 + noise(step, plant) * 26,
            8,
          ],
          leafColour(look, noise(plant) * 0.35),
        ),
      );
  }
}

function lobby(look: Look): string[] {
  const { wall, shade, accent } = look;
  return [
    rect([0, 0, FRONTAGE, LOBBY_HEIGHT], mix(wall, shade, 0.42)),
    rect([0, 0, FRONTAGE, 12], shade, 0.25),
    repeat(3, pane =>
      rect([26 + pane * 54, 44, 49, 84, 2], 'url(#lobby)', 0.85),
    ),
    rect([524, 52, 48, 88, 2], 'url(#lobby)', 0.85),
    rect([220, 36, 260, 104], 'url(#lobby)'),
    place(
      { x: 415, y: 140, scale: 0.44 },
      carFromBehind(look, paintOf(look, 3)),
    ),
    rect([344, 36, 12, 104], mix(wall, shade, 0.6)),
    rect([230, 102, 106, 6, 3], WHITE),
    repeat(4, band => rect([240 + band * 24, 102, 12, 6], accent)),
    rect([328, 96, 16, 44, 3], accent),
    rect([200, 8, 300, 36, 4], accent),
    repeat(2, lane =>
      place({ x: 285 + lane * 130, y: 26, scale: 0.45 }, laneSignal(look)),
    ),
  ];
}
