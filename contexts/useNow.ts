import { useEffect, useState } from 'react';
import { MINUTE_MS, type IsoDate } from '../model/common/isoDate';
import { getZonedIsoDate } from '../model/common/zonedTime';
import type { Clock } from '../services/device/Clock';
import { useServices } from './AppContext';

function useClockValue<Value>(readValue: (clock: Clock) => Value): Value {
  const { clock, isForeground } = useServices();
  const [value, setValue] = useState(() => readValue(clock));
  useEffect(() => {
    const updateValue = (): void => setValue(readValue(clock));
    const interval = setInterval(updateValue, MINUTE_MS);
    const unsubscribe = isForeground.subscribe(updateValue);
    return () => {
      clearInterval(interval);
      unsubscribe();
    };
  }, [clock, isForeground, readValue]);
  return value;
}

function readNow(clock: Clock): number {
  return clock.getNow();
}

function readToday(clock: Clock): IsoDate {
  return getZonedIsoDate(clock.getNow(), clock.getTimeZone());
}

/** Returns the device's time, refreshed every minute and on foreground. */
export function useNow(): number {
  return useClockValue(readNow);
}

/** Returns the date in the device's time zone. */
export function useToday(): IsoDate {
  return useClockValue(readToday);
}
