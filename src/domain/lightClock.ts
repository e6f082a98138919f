const CLOCK_VERIFY_TOLERANCE_SEC = 5;
const CLOCK_WARNING_THRESHOLD_SEC = 5 * 60;

export interface LightClock {
  epochSec: number;
  utcOffsetMin: number;
}

export function getPhoneClock(): LightClock {
  const now = new Date();
  return {
    epochSec: Math.round(now.getTime() / 1000),
    // getTimezoneOffset() is UTC minus local time; subtraction avoids -0.
    utcOffsetMin: 0 - now.getTimezoneOffset(),
  };
}

/** Returns the light's local time minus the phone's local time, in seconds. */
export function getClockDriftSec(
  lightClock: LightClock,
  phoneClock: LightClock,
): number {
  return (
    lightClock.epochSec -
    phoneClock.epochSec +
    (lightClock.utcOffsetMin - phoneClock.utcOffsetMin) * 60
  );
}

export function isClockSynchronized(driftSec: number): boolean {
  return Math.abs(driftSec) <= CLOCK_VERIFY_TOLERANCE_SEC;
}

export function isClockWrong(driftSec: number): boolean {
  return Math.abs(driftSec) > CLOCK_WARNING_THRESHOLD_SEC;
}
