import type { CDPSession, Locator, Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

export interface FingerPath {
  from: Point;
  to: Point;
}

const DEFAULT_STEP_COUNT = 12;
/** Chromium starts a fling when a moving finger lifts, and then suppresses the click of the next tap. */
const RELEASE_DELAY_MS = 150;

/** Returns the point at the given fractions of the element's width and height, once it has stopped moving. */
export async function getPoint(locator: Locator, xFraction = 0.5, yFraction = 0.5): Promise<Point> {
  await locator.scrollIntoViewIfNeeded();
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} is not visible.`);
  return { x: box.x + box.width * xFraction, y: box.y + box.height * yFraction };
}

/** Sends real touch input through the DevTools protocol, since Playwright itself only taps. */
export class Touchscreen {
  constructor(
    private readonly page: Page,
    private readonly session: CDPSession,
  ) {}

  async drag(from: Point, to: Point, stepCount = DEFAULT_STEP_COUNT): Promise<void> {
    await this.moveFingers([{ from, to }], stepCount);
  }

  async pinch(first: FingerPath, second: FingerPath, stepCount = DEFAULT_STEP_COUNT): Promise<void> {
    await this.moveFingers([first, second], stepCount);
  }

  private async moveFingers(paths: FingerPath[], stepCount: number): Promise<void> {
    for (let step = 0; step <= stepCount; step++) {
      const touchPoints = paths.map(({ from, to }, id) => ({
        id,
        x: from.x + ((to.x - from.x) * step) / stepCount,
        y: from.y + ((to.y - from.y) * step) / stepCount,
      }));
      await this.session.send('Input.dispatchTouchEvent', {
        type: step === 0 ? 'touchStart' : 'touchMove',
        touchPoints,
      });
    }
    // Chromium delivers moves once a frame, so the last one needs a frame before the fingers lift.
    await this.page.evaluate(() => new Promise(requestAnimationFrame));
    await this.page.waitForTimeout(RELEASE_DELAY_MS);
    await this.session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }
}
