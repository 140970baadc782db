import sharp from 'sharp';
import { drawBarrier } from './drawing/barrier';
import { drawDeck } from './drawing/deck';
import { drawFacade } from './drawing/facade';
import { LOOKS } from './drawing/looks';
import { cycle, HEIGHT, WIDTH } from './drawing/svg';

/** Three JPEG illustrations of a demo garage: from the street, at the barrier and on a deck. */
export function drawGaragePhotos(garageIndex: number): Promise<Buffer[]> {
  const look = cycle(LOOKS, garageIndex);
  return Promise.all(
    [drawFacade, drawBarrier, drawDeck].map(draw => {
      const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">${draw(look).join('')}</svg>`;
      return sharp(Buffer.from(svg))
        .jpeg({ quality: 90, chromaSubsampling: '4:4:4' })
        .toBuffer();
    }),
  );
}
