import { LAMPLIGHT, WHITE, type Look } from './looks';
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

export const GLOW = 'url(#glow)';

/** The sky and two rows of towers that stand on the horizon. It also defines `GLOW`. */
export function backdrop(
  look: Look,
  horizon: number,
  towerHeight: number,
): string {
  const sunY = horizon - towerHeight * 1.1;
  const sunX = look.seed % 2 === 0 ? 130 : 1080;
  return [
    fade('sky', look.sky),
    halo('glow', LAMPLIGHT),
    rect([0, 0, WIDTH, horizon], 'url(#sky)'),
    look.night ? stars(look) : clouds(look),
    oval([sunX, sunY, look.night ? 90 : 220], GLOW),
    oval([sunX, sunY, look.night ? 24 : 40], '#fff8e4'),
    towers(look, { horizon, towerHeight, nearness: 0.14 }),
    towers(look, { horizon, towerHeight: towerHeight * 0.7, nearness: 0.32 }),
  ].join('');
}

function stars({ seed }: Look): string {
  return repeat(70, star =>
    oval(
      [noise(seed, star) * WIDTH, noise(star, seed, 1) * 300, 1.4],
      WHITE,
      noise(star),
    ),
  );
}

function clouds({ seed }: Look): string {
  return repeat(4, cloud =>
    place(
      {
        x: cloud * 320 - noise(seed, cloud) * 120,
        y: 70 + noise(cloud, seed) * 130,
        scale: 0.7 + noise(cloud) * 0.6,
      },
      [
        area(
          'M0 0Q4-22 34-20Q48-54 88-44Q112-40 120-24Q170-30 184 0Z',
          WHITE,
          0.5,
        ),
      ],
    ),
  );
}

function towers(
  { sky, shade, night, seed }: Look,
  {
    horizon,
    towerHeight,
    nearness,
  }: { horizon: number; towerHeight: number; nearness: number },
): string {
  const colour = mix(sky[1], shade, night ? nearness * 1.8 : nearness);
  return repeat(13, tower => {
    const height = towerHeight * (0.45 + noise(seed, tower, nearness) * 0.55);
    return place({ x: tower * 102 - nearness * 260, y: horizon - height }, [
      rect([0, 0, 90, height], colour),
      rect([18, -18, 54, 20], colour, tower % 2),
      rect([43, -56, 3, 58], colour, tower % 4 === 1 ? 1 : 0),
      repeat(Math.floor(height / 24 - 1) * 4, pane =>
        noise(tower, pane, nearness) < 0.45
          ? rect(
              [12 + (pane % 4) * 19, 16 + Math.floor(pane / 4) * 24, 9, 12],
              night ? LAMPLIGHT : WHITE,
              nearness * (night ? 2 : 1),
            )
          : [],
      ),
    ]);
  });
}

export function leafColour({ shade, night }: Look, depth: number): string {
  return mix('#74b566', shade, depth + (night ? 0.3 : 0));
}

export function tree(look: Look): string[] {
  return [
    oval([0, 0, 52, 6], look.shade, 0.25),
    oval([28, -122, 46], leafColour(look, 0.4)),
    oval([-34, -116, 40], leafColour(look, 0.28)),
    oval([0, -164, 50], leafColour(look, 0.16)),
    oval([-22, -164, 30], leafColour(look, 0.04)),
    stroke(
      'M0-2V-120M0-70L24-102M0-88L-20-112',
      mix('#6b4a36', look.shade, 0.55),
      7,
    ),
  ];
}

/** 100 across, with its origin in the middle. */
export function parkingSign({ accent }: Look): string[] {
  return [
    rect([-50, -50, 100, 100, 22], WHITE),
    rect([-45, -45, 90, 90, 18], accent),
    stroke('M-14 27V-26H5A16 16 0 0 1 5 7H-14', WHITE, 12),
  ];
}

/** A green arrow that shows an open lane, 60 across, with its origin in the middle. */
export function laneSignal({ shade }: Look): string[] {
  return [
    rect([-30, -30, 60, 60, 12], shade),
    stroke('M0-15V15M-13 3L0 16L13 3', '#52f0a0', 7),
  ];
}
