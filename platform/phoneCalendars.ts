// SKELETON
import type { Calendars } from '../services/device/Calendars';

export const phoneCalendars = {} as Calendars;
