import type { Page } from '@playwright/test';

import { findControl } from '../previewTest';

const CPU_SLOWDOWN_FACTOR = 4;
/** Long enough for animations, autosave and debounced background work. */
const OBSERVATION_DURATION_MS = 1_500;
/** The Event Timing API does not report shorter interactions. */
const MIN_REPORTED_DURATION_MS = 16;

interface InteractionTiming {
  interaction: string;
  /** From the input to the next painted frame. */
  responseMs: number;
  /** The longest main-thread task that followed, or 0 if none reached 50 ms. */
  longestTaskMs: number;
}

export async function createInteractionTimer(page: Page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', { rate: CPU_SLOWDOWN_FACTOR });
  const entryBuffer = await page.evaluateHandle((durationThreshold) => {
    const entries: PerformanceEntry[] = [];
    const observer = new PerformanceObserver((list) => entries.push(...list.getEntries()));
    observer.observe({ type: 'event', durationThreshold });
    observer.observe({ type: 'longtask' });
    return entries;
  }, MIN_REPORTED_DURATION_MS);
  const timings: InteractionTiming[] = [];

  function takeEntries() {
    return entryBuffer.evaluate((entries) =>
      entries.splice(0).map(({ entryType, duration }) => ({ entryType, duration })),
    );
  }

  async function measureInput(interaction: string, sendInput: () => Promise<void>) {
    await takeEntries();
    await sendInput();
    await page.waitForTimeout(OBSERVATION_DURATION_MS);
    const entries = await takeEntries();
    const listDurations = (type: string) =>
      entries.filter((entry) => entry.entryType === type).map((entry) => entry.duration);
    timings.push({
      interaction,
      responseMs: Math.max(MIN_REPORTED_DURATION_MS, ...listDurations('event')),
      longestTaskMs: Math.max(0, ...listDurations('longtask')),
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
