// SKELETON
export interface Calendars {}
