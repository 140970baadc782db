import sharp from 'sharp';

const LONGEST_SIDE = { large: 1600, small: 400 };
const MAX_PIXELS = 110_000_000;
// sharp also reads SVG, which is a program rather than a photo.
const FORMATS = ['jpeg', 'png', 'webp'];

export type PhotoSize = keyof typeof LONGEST_SIDE;

/** Upright JPEGs with no metadata, or null for a file that is not a photo we can read. */
export async function resizePhoto(
  upload: Buffer,
): Promise<Record<PhotoSize, Buffer> | null> {
  try {
    // Phone cameras write JPEGs that draw harmless warnings.
    const photo = sharp(upload, {
      limitInputPixels: MAX_PIXELS,
      autoOrient: true,
      failOn: 'error',
    });
    if (!FORMATS.includes((await photo.metadata()).format)) {
      return null;
    }
    const shrink = (side: number): Promise<Buffer> =>
      photo
        .clone()
        .resize(side, side, { fit: 'inside', withoutEnlargement: true })
        .flatten({ background: 'white' })
        .jpeg({ quality: 80 })
        .toBuffer();
    return {
      large: await shrink(LONGEST_SIDE.large),
      small: await shrink(LONGEST_SIDE.small),
    };
  } catch {
    return null;
  }
}
