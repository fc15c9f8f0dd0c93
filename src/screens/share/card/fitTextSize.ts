/** The mean width of a character as a share of the font size: Inter's mixed case, and Barlow's capitals. */
const CHARACTER_WIDTHS = { regular: 0.54, figureBold: 0.46 };
const MIN_SIZE_RATIO = 0.66;

interface FitOptions {
  font: keyof typeof CHARACTER_WIDTHS;
  maxSize: number;
  width: number;
}

/** Estimates the size at which `text` fits `width`, without measuring, so that a frame needs one render. */
export function fitTextSize(text: string, { font, maxSize, width }: FitOptions): number {
  const fittingSize = width / (text.length * CHARACTER_WIDTHS[font]);
  return Math.min(Math.max(fittingSize, maxSize * MIN_SIZE_RATIO), maxSize);
}
