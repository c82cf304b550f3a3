const SAMPLE_INTERVAL_MS = 500;
const SATURATED_UTILIZATION = 0.8;

/** Returns a function that says whether the event loop was saturated during the last sample interval. */
export function createSaturationCheck(): () => boolean {
  let sample = performance.eventLoopUtilization();
  let sampledAt = performance.now();
  let isSaturated = false;
  return () => {
    if (performance.now() - sampledAt >= SAMPLE_INTERVAL_MS) {
      isSaturated = performance.eventLoopUtilization(sample).utilization >= SATURATED_UTILIZATION;
      sample = performance.eventLoopUtilization();
      sampledAt = performance.now();
    }
    return isSaturated;
  };
}
