import { setTimeout as waitForTimeout } from "node:timers/promises";
import { createUnavailableError } from "./errors.js";

export const GRPC_CODE = {
  NOT_FOUND: 5,
  ALREADY_EXISTS: 6,
  FAILED_PRECONDITION: 9,
  ABORTED: 10,
};

const CONFLICT_CODES = new Set(Object.values(GRPC_CODE));
const MAX_ATTEMPT_COUNT = 25;
const JITTER_STEP_MS = 10;

/**
 * Runs `readAndCommit` again whenever a precondition of its commit fails. Unlike a transaction it
 * holds no locks while it reads, so contending callers do not wait for each other.
 */
export async function retryOnConflict(readAndCommit) {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await readAndCommit();
    } catch (error) {
      if (!CONFLICT_CODES.has(error.code)) {
        throw error;
      }
      if (attemptCount === MAX_ATTEMPT_COUNT) {
        throw createUnavailableError(
          `The commit conflicted ${MAX_ATTEMPT_COUNT} times`,
          error,
        );
      }
      await waitForTimeout(Math.random() * JITTER_STEP_MS * attemptCount);
    }
  }
}
