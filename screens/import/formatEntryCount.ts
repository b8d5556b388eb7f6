import { formatCount } from '../../formatters/text';

export function formatEntryCount(count: number): string {
  return formatCount(count, 'entry', 'entries');
}
