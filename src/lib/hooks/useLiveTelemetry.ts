import {useEffect, useState} from 'react';

import type {Telemetry} from '@domain/light';

import {useAppStore} from './useAppStore';

const MAX_READING_AGE_MS = 6000;

/** Returns the connected light's reading, or null once it is older than 6 s. */
export function useLiveTelemetry(): Telemetry | null {
  const telemetry = useAppStore(state => state.telemetry);
  const [expiredTelemetry, setExpiredTelemetry] = useState<Telemetry>();

  useEffect(() => {
    if (!telemetry) {
      return;
    }
    const timer = setTimeout(
      () => setExpiredTelemetry(telemetry),
      telemetry.receivedAt + MAX_READING_AGE_MS - Date.now(),
    );
    return () => clearTimeout(timer);
  }, [telemetry]);

  return telemetry === expiredTelemetry ? null : telemetry;
}
