import type { Tag } from '../words/tokens';
import { NAME_TAGS, SHOW_TAGS, type MetricRule } from './MetricRule';

const CALENDAR_TAGS: Tag[] = [
  ...NAME_TAGS,
  ...SHOW_TAGS,
  'SCHEDULE',
  'UPCOMING',
  'WILL',
];

export const SHOW_RULES: MetricRule[] = [
  {
    metric: 'showCount',
    patterns: [
      /COUNT.*(SHOW|PLAY|TIMES.*VENUE)|SHOW.*COUNT/,
      /^COUNT (am|was|WILL) i( be)?( in)? PERIOD$/, // how busy am I in May
      /TOTAL (of |up )?(my )?(VENUE )?SHOW|SHOW TOTAL/, // total gigs
    ],
    acceptedTags: [...CALENDAR_TAGS, 'COUNT', 'TOTAL', 'TIMES'],
  },
  {
    metric: 'nextShow',
    patterns: [
      /NEXT/,
      /^WHEN (am|do|are|WILL) i (be )?(PLAY|SCHEDULE|at)(?!.*PERIOD)/, // when do I play Blue Room
    ],
    acceptedTags: [...CALENDAR_TAGS, 'NEXT', 'WHEN', 'WHERE', 'PLACE'],
  },
  {
    metric: 'showList',
    patterns: [
      /SHOW|PLAY|SCHEDULE|UPCOMING/,
      /^(what|anything|WHERE)( (do|did|have|am|was) i| i)?( have| got| doing)?( on| for| in)? PERIOD$/, // what have I got today
      /(have|got|there) (anything|something)/, // do I have anything tonight
      /^(what|how) (does |is )?(my )?PERIOD (look|shaping)/, // what does May look like
      /^(WHEN )?am i (at|on|out|with) /, // am I at Blue Room tonight
    ],
    acceptedTags: [...CALENDAR_TAGS, 'WHEN', 'WHERE', 'PLACE'],
  },
];
