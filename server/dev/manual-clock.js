import { Duration } from 'luxon';

/** A clock that moves only when told to. `advance` takes luxon units: `{ days: 1 }`. */
export function createManualClock(startTime) {
  let timestamp = new Date(startTime).getTime();
  return {
    now: () => new Date(timestamp),
    setTime(time) {
      timestamp = new Date(time).getTime();
    },
    advance(duration) {
      timestamp += Duration.fromObject(duration).toMillis();
    },
  };
}
