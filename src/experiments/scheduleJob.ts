import type { ChunkedJob } from './chunkedJob';

// React Native provides this global, but its types do not declare it.
declare const performance: { now(): number };

// On both platforms a timer fires only on the next display frame, even with a delay of 0. One chunk
// per timer would spend most of the run waiting, so each timer runs chunks for most of a frame.
const TIME_SLICE_MS = 10;

interface JobObserver<Result> {
  onProgress(completedTrialCount: number): void;
  onComplete(result: Result): void;
  onError(error: unknown): void;
}

/**
 * Runs `job` in time slices, yielding to the event loop between them, and returns a cancel function.
 * The first slice runs before this returns, so that a short job waits for no timer.
 */
export function scheduleJob<Result>(
  job: ChunkedJob<Result>,
  observer: JobObserver<Result>,
): () => void {
  let completedTrialCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function advanceUntil(deadline: number): void {
    do {
      const trialCount = Math.min(job.chunkSize, job.totalTrialCount - completedTrialCount);
      job.advance(trialCount);
      completedTrialCount += trialCount;
    } while (completedTrialCount < job.totalTrialCount && performance.now() < deadline);
  }

  function runTimeSlice(): void {
    try {
      advanceUntil(performance.now() + TIME_SLICE_MS);
      if (completedTrialCount === job.totalTrialCount) {
        observer.onComplete(job.getResult());
      } else {
        // The timer is set first, so that onProgress can cancel it.
        timer = setTimeout(runTimeSlice, 0);
        observer.onProgress(completedTrialCount);
      }
    } catch (error) {
      observer.onError(error);
    }
  }

  runTimeSlice();
  return () => clearTimeout(timer);
}
