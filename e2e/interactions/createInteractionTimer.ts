import type { Page } from '@playwright/test';

import { findControl } from '../previewTest';

const CPU_SLOWDOWN_FACTOR = Number(process.env.CPU_SLOWDOWN_FACTOR ?? 4);
/** Long enough for animations, autosave and debounced background work. */
const OBSERVATION_DURATION_MS = 2_000;
/** The Event Timing API does not report shorter interactions. */
const MIN_REPORTED_DURATION_MS = 16;

interface InteractionTiming {
  interaction: string;
  /** From the input to the next painted frame. */
  responseMs: number;
  /** From the last input to the last added or removed element. */
  contentMs: number;
  /** The longest main-thread task that followed, or 0 if none reached 50 ms. */
  longestTaskMs: number;
}

/** Runs in the page. Returns a function that stops observing and reports the maxima. */
function observeDurations(durationThreshold: number) {
  const durations = { responseMs: durationThreshold, contentMs: 0, longestTaskMs: 0 };
  const performanceObserver = new PerformanceObserver((list) => {
    for (const { entryType, duration } of list.getEntries()) {
      const name = entryType === 'event' ? 'responseMs' : 'longestTaskMs';
      durations[name] = Math.max(durations[name], duration);
    }
  });
  performanceObserver.observe({ type: 'event', durationThreshold });
  performanceObserver.observe({ type: 'longtask' });

  let inputTime = Infinity;
  const abortController = new AbortController();
  for (const type of ['pointerdown', 'keydown']) {
    addEventListener(type, (event) => (inputTime = event.timeStamp), {
      capture: true,
      signal: abortController.signal,
    });
  }
  const mutationObserver = new MutationObserver(() => {
    durations.contentMs = Math.max(0, Math.round(performance.now() - inputTime));
  });
  mutationObserver.observe(document.body, { childList: true, subtree: true });

  return () => {
    performanceObserver.disconnect();
    mutationObserver.disconnect();
    abortController.abort();
    return durations;
  };
}

export async function createInteractionTimer(page: Page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', { rate: CPU_SLOWDOWN_FACTOR });
  const timings: InteractionTiming[] = [];

  async function measureInput(interaction: string, sendInput: () => Promise<void>) {
    const observation = await page.evaluateHandle(observeDurations, MIN_REPORTED_DURATION_MS);
    await sendInput();
    await page.waitForTimeout(OBSERVATION_DURATION_MS);
    timings.push({
      interaction,
      ...(await observation.evaluate((stopObserving) => stopObserving())),
    });
  }

  async function measureTap(interaction: string, label: string | RegExp) {
    // Locating a control runs on the page's main thread, so it happens before the measurement.
    const control = findControl(page, label).first();
    await control.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    await page.waitForTimeout(500);
    const { x, y, width, height } = await control.boundingBox();
    await measureInput(interaction, () => page.touchscreen.tap(x + width / 2, y + height / 2));
  }

  function measureTyping(interaction: string, text: string) {
    return measureInput(interaction, () => page.keyboard.type(text, { delay: 200 }));
  }

  return { timings, measureTap, measureTyping };
}
