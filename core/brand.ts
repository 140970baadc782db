export const BRAND_RED = '#DA1C12';

/**
 * The mark, a lifted barrier arm, as one SVG path on a 100 × 100 square.
 * Fill it white on the brand red, with the even-odd rule, which cuts out the stripes and the hinge.
 */
export const MARK_SIZE = 100;
export const MARK_PATH = [
  // The post on its foot, with the hinge.
  'M20 60a10 10 0 0 1 20 0v16h3a3 3 0 0 1 0 6H17a3 3 0 0 1 0-6h3z',
  'M26.5 60a3.5 3.5 0 1 0 7 0a3.5 3.5 0 1 0-7 0z',
  // The arm, with its stripes.
  'M34.5 48.4L70.6 18.1a6 6 0 0 1 7.7 9.2L42.3 57.5a12.5 12.5 0 0 0-7.8-9.1z',
  'M44.5 43l4.2-3.5l7.4 3.4l-4.2 3.5z',
  'M54.4 34.7l4.2-3.5l7.4 3.4l-4.2 3.5z',
  'M64.4 26.3l4.2-3.5l7.4 3.4l-4.2 3.5z',
].join('');
