export const WIDTH = 1200;
export const HEIGHT = 800;

/** Left, top, width, height, and the radius of the corners. */
type Frame = [number, number, number, number, number?];

export function rect(
  [x, y, width, height, radius = 0]: Frame,
  fill: string,
  opacity = 1,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}" fill-opacity="${opacity}"/>`;
}

export function oval(
  [x, y, rx, ry = rx]: [number, number, number, number?],
  fill: string,
  opacity = 1,
): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${fill}" fill-opacity="${opacity}"/>`;
}

export function area(path: string, fill: string, opacity = 1): string {
  return `<path d="${path}" fill="${fill}" fill-opacity="${opacity}"/>`;
}

export function stroke(path: string, colour: string, width: number): string {
  return `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export interface Placement {
  x: number;
  y: number;
  scale?: number;
  degrees?: number;
}

export function place(
  { x, y, scale = 1, degrees = 0 }: Placement,
  parts: string[],
): string {
  return `<g transform="translate(${x} ${y}) rotate(${degrees}) scale(${scale})">${parts.join('')}</g>`;
}

function stops(colours: string[]): string {
  return colours
    .map(
      (colour, index) =>
        `<stop offset="${index / (colours.length - 1)}" stop-color="${colour}"/>`,
    )
    .join('');
}

/** Defines the fill `url(#id)`, from top to bottom. */
export function fade(id: string, colours: string[]): string {
  return `<linearGradient id="${id}" x2="0" y2="1">${stops(colours)}</linearGradient>`;
}

/** Defines the fill `url(#id)`, a soft pool of light. */
export function halo(id: string, colour: string): string {
  return `<radialGradient id="${id}">${stops([`${colour}cc`, `${colour}55`, `${colour}18`, `${colour}00`])}</radialGradient>`;
}

export function repeat(
  count: number,
  draw: (index: number) => string | string[],
): string {
  return Array.from({ length: count }, (_, index) => draw(index))
    .flat()
    .join('');
}

export function mix(from: string, to: string, share: number): string {
  const channels = [1, 3, 5].map(at => {
    const start = parseInt(from.slice(at, at + 2), 16);
    const end = parseInt(to.slice(at, at + 2), 16);
    return Math.round(start + (end - start) * share)
      .toString(16)
      .padStart(2, '0');
  });
  return `#${channels.join('')}`;
}

/** A number from 0 to 1 that looks random but is the same for the same seeds. */
export function noise(...seeds: number[]): number {
  return seeds.reduce(
    (value, seed) =>
      Math.abs(Math.sin(value * 91.7 + seed * 12.9) * 43_758.5) % 1,
    0.5,
  );
}

export function cycle<Item>(items: Item[], index: number): Item {
  return items[Math.floor(index) % items.length] as Item;
}
