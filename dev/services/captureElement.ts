/**
 * Draws an element through an SVG `foreignObject` that holds its markup and the page's style rules.
 * view-shot's web capture, like other DOM capture libraries, copies every computed style of every node, which
 * is too slow for the frames of a video.
 */

const fontDataUrls = new Map<string, Promise<string>>();

async function fetchDataUrl(url: string): Promise<string> {
  const reader = new FileReader();
  reader.readAsDataURL(await (await fetch(url)).blob());
  await new Promise((resolve) => reader.addEventListener('loadend', resolve));
  return reader.result as string;
}

function listRules(): CSSRule[] {
  return [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules]);
}

function listFontFaces(): { family: string; url: string }[] {
  return listRules()
    .filter((rule) => rule instanceof CSSFontFaceRule)
    .map(({ style }) => ({
      family: style.getPropertyValue('font-family'),
      url: /url\("(.+?)"\)/.exec(style.getPropertyValue('src'))?.[1] ?? '',
    }));
}

function getFontDataUrl(url: string): Promise<string> {
  const dataUrl = fontDataUrls.get(url) ?? fetchDataUrl(url);
  fontDataUrls.set(url, dataUrl);
  return dataUrl;
}

/** An SVG image cannot load anything, so the fonts that `element` uses are embedded. */
async function buildFontCss(element: HTMLElement): Promise<string> {
  const families = new Set(
    [...element.querySelectorAll('[dir], span')].map((node) => getComputedStyle(node).fontFamily),
  );
  const rules = listFontFaces()
    .filter(({ family }) => families.has(family))
    .map(
      async ({ family, url }) => `@font-face{font-family:${family};src:url(${await getFontDataUrl(url)})}`,
    );
  return (await Promise.all(rules)).join('');
}

function serializeStyleRules(): string {
  const style = document.createElement('style');
  style.textContent = listRules()
    .filter((rule) => rule instanceof CSSStyleRule)
    .map((rule) => rule.cssText)
    .join('');
  return new XMLSerializer().serializeToString(style);
}

/** Returns `element` at its size in device pixels, whatever transform its ancestors have. */
export async function captureElement(element: HTMLElement): Promise<HTMLCanvasElement> {
  const style = getComputedStyle(element);
  const canvas = document.createElement('canvas');
  canvas.width = Math.round(parseFloat(style.width) * devicePixelRatio);
  canvas.height = Math.round(parseFloat(style.height) * devicePixelRatio);

  const content = `<foreignObject width="100%" height="100%"><div xmlns="http://www.w3.org/1999/xhtml" style="zoom:${devicePixelRatio}">${serializeStyleRules()}${new XMLSerializer().serializeToString(element)}</div></foreignObject>`;
  const image = new Image();
  image.src = `data:image/svg+xml,<svg xmlns="http://www.w3.org/2000/svg" width="${canvas.width}" height="${canvas.height}"><style>${await buildFontCss(element)}</style>${encodeURIComponent(content)}</svg>`;
  await image.decode();
  canvas.getContext('2d')?.drawImage(image, 0, 0);
  return canvas;
}
