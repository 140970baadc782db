import { carFromBehind, paintOf } from './cars';
import { LAMPLIGHT, WHITE, type Look } from './looks';
import { GLOW, laneSignal, leafColour, parkingSign } from './scenery';
import {
  area,
  fade,
  halo,
  mix,
  noise,
  oval,
  place,
  rect,
  repeat,
  stroke,
  WIDTH,
} from './svg';

const GROUND = 600;

export function drawBarrier(look: Look): string[] {
  return [
    halo('glow', LAMPLIGHT),
    ...frontWall(look),
    ...lane(look),
    place(
      { x: 640, y: 548, scale: 0.85 },
      carFromBehind(look, paintOf(look, 1)),
    ),
    rect([250, 92, 780, 84, 6], look.accent),
    rect([250, 166, 780, 10], look.shade, 0.25),
    repeat(3, signal =>
      place({ x: 540 + signal * 100, y: 130, scale: 0.9 }, laneSignal(look)),
    ),
    stroke('M480 178V212M800 178V212', look.shade, 3),
    place({ x: 430, y: 210 }, stripedBar(7, ['#f7c63d', look.shade])),
    place({ x: 1100, y: 290, scale: 1.15 }, parkingSign(look)),
    place({ x: 1110, y: 640 }, planter(look)),
    place({ x: 930, y: 700 }, gate(look)),
    place({ x: 220, y: 730 }, codePost(look)),
  ];
}

function frontWall({ wall, shade, sky, night }: Look): string[] {
  return [
    fade('wall', [
      mix(wall, night ? shade : sky[2], 0.35),
      mix(wall, shade, 0.14),
    ]),
    rect([0, 0, WIDTH, GROUND], 'url(#wall)'),
    repeat(12, course =>
      repeat(11, block =>
        rect(
          [block * 120 - (course % 2) * 60, course * 50, 117, 47],
          shade,
          0.02 + noise(course, block) * 0.06,
        ),
      ),
    ),
    area('M0 0H520L0 470Z', shade, 0.1),
    oval([130, 200, 170], GLOW, night ? 1 : 0.5),
    rect([116, 160, 28, 70, 6], shade),
    rect([121, 168, 18, 54, 4], LAMPLIGHT),
  ];
}

/** The way in, drawn in perspective towards the middle of the doorway. */
function lane({ wall, shade, accent }: Look): string[] {
  const lit = mix(wall, LAMPLIGHT, 0.6);
  return [
    fade('apron', [mix(shade, wall, 0.34), mix(shade, wall, 0.1)]),
    fade('ramp', [mix(lit, shade, 0.35), mix(shade, wall, 0.34)]),
    fade('ceiling', [shade, mix(lit, shade, 0.6)]),
    rect([0, GROUND, WIDTH, 200], 'url(#apron)'),
    rect([280, 170, 720, 430], mix(lit, shade, 0.55)),
    area('M280 170H1000L820 310H460Z', 'url(#ceiling)'),
    area('M280 601H1000L820 500H460Z', 'url(#ramp)'),
    rect([460, 310, 360, 190], mix(lit, shade, 0.15)),
    area(
      'M280 430L460 424H820L1000 430V490L820 450H460L280 490Z',
      accent,
      0.85,
    ),
    area(
      'M350 224L380 248V544L350 561ZM930 224L900 248V544L930 561Z',
      mix(lit, shade, 0.35),
    ),
    oval([640, 340, 320, 150], GLOW),
    repeat(3, lamp =>
      rect(
        [550 + lamp * 16, 250 + lamp * 21, 180 - lamp * 32, 7 - lamp, 3],
        '#fff8e4',
      ),
    ),
    stroke('M500 504L300 800M780 504L980 800', mix(lit, shade, 0.25), 6),
    area('M640 650L716 700H668L678 770H602L612 700H564Z', WHITE, 0.75),
  ];
}

function stripedBar(
  stripes: number,
  [base, stripe]: [string, string],
): string[] {
  return [
    rect([0, -10, stripes * 60, 20, 10], base),
    repeat(stripes, band =>
      area(`M${20 + band * 60} -10h28l-10 20h-28Z`, stripe),
    ),
  ];
}

function gate({ accent, shade, seed }: Look): string[] {
  return [
    oval([0, 4, 90, 14], shade, 0.5),
    place(
      { x: 0, y: -160, degrees: 192 + (seed % 3) * 7 },
      stripedBar(9, [WHITE, '#e23d3d']),
    ),
    rect([-44, -204, 88, 206, 12], accent),
    rect([20, -204, 24, 206, 12], shade, 0.2),
    rect([-48, -214, 96, 24, 9], shade),
    rect([-30, -206, 60, 7, 3], '#52f0a0'),
    oval([-6, -152, 20], shade),
    oval([-6, -152, 8], WHITE, 0.8),
    rect([-54, -10, 108, 16, 4], shade),
  ];
}

/** The pattern only looks like a gate's code: no scanner reads it. */
function codePost({ accent, shade, seed }: Look): string[] {
  const corner = (x: number, y: number): string =>
    place({ x, y }, [
      rect([-6, -6, 48, 48], WHITE),
      rect([0, 0, 36, 36, 6], shade),
      rect([6, 6, 24, 24, 3], WHITE),
      rect([11, 11, 14, 14, 2], shade),
    ]);
  return [
    oval([0, 2, 100, 14], shade, 0.5),
    rect([-20, -170, 40, 170], mix(shade, WHITE, 0.08)),
    rect([-56, -12, 112, 16, 5], shade),
    rect([-92, -390, 184, 236, 22], accent),
    rect([-76, -374, 152, 152, 12], WHITE),
    place({ x: -60, y: -358 }, [
      repeat(15 * 15, dot =>
        noise(seed, dot) < 0.5
          ? rect([(dot % 15) * 8, Math.floor(dot / 15) * 8, 8, 8, 2], shade)
          : [],
      ),
      corner(0, 0),
      corner(84, 0),
      corner(0, 84),
    ]),
    stroke(
      'M-28-200L-16-188L-28-176M-6-200L6-188L-6-176M16-200L28-188L16-176',
      WHITE,
      6,
    ),
  ];
}

function planter(look: Look): string[] {
  return [
    oval([0, 0, 70, 9], look.shade, 0.4),
    repeat(9, leaf =>
      place(
        {
          x: 0,
          y: -60,
          degrees: leaf * 11 - 44,
          scale: 0.8 + noise(leaf) * 0.4,
        },
        [
          area(
            'M0 0Q-26-90 0-160Q26-90 0 0',
            leafColour(look, (leaf % 3) * 0.16),
          ),
        ],
      ),
    ),
    area('M-52-80H52L42 0H-42Z', mix(look.wall, look.shade, 0.55)),
  ];
}
