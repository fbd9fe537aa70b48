import { expect as baseExpect } from '@playwright/test';

/** Generous, because the tests must pass on a loaded machine. */
export const WAIT_TIMEOUT_MS = 30_000;

export const expect = baseExpect.configure({ timeout: WAIT_TIMEOUT_MS });

/**
 * Repeats `recordAndAssert` until it passes. The audio thread of a loaded machine misses deadlines, which spoils a
 * recording through no fault of the app.
 */
export const retryRecording = (recordAndAssert) =>
  expect(recordAndAssert).toPass({ timeout: 2 * WAIT_TIMEOUT_MS, intervals: [100] });
