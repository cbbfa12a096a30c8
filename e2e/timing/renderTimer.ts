import type { Page } from '@playwright/test';

/** A screen counts as open once no element has been added for this long. */
const IDLE_TIMEOUT_MS = 400;

/** Records the time of the last click, and of the frame that shows the last added element. */
export async function installRenderTimer(page: Page) {
  await page.addInitScript(() => {
    const timer = { startMs: 0, endMs: 0, pendingFrameCount: 0 };
    window.renderTimer = timer;
    addEventListener('click', () => (timer.startMs = performance.now()), { capture: true });
    new MutationObserver((mutations) => {
      const addedNodes = mutations.flatMap((mutation) => [...mutation.addedNodes]);
      if (!addedNodes.some((node) => node instanceof Element)) return;
      timer.pendingFrameCount += 1;
      // A timeout that is set in an animation frame runs after that frame's layout and paint.
      requestAnimationFrame(() =>
        setTimeout(() => {
          timer.pendingFrameCount -= 1;
          timer.endMs = performance.now();
        }),
      );
    }).observe(document, { childList: true, subtree: true });
  });
}

/** Returns the render time since the last click, or since the page load if there was none. */
export async function measureRenderTimeMs(page: Page) {
  await page.waitForFunction((idleTimeoutMs) => {
    const { startMs, endMs, pendingFrameCount } = window.renderTimer;
    return endMs > startMs && pendingFrameCount === 0 && performance.now() - endMs > idleTimeoutMs;
  }, IDLE_TIMEOUT_MS);
  return page.evaluate(() => window.renderTimer.endMs - window.renderTimer.startMs);
}
