import type { ReactElement } from 'react';
import { Icon, type IconName } from '../../../components/Icon';
import type { AvailabilityState } from '../../../model/calendar/availability';
import type { ColorName } from '../../../theme/themes';

export type SymbolKind = AvailabilityState | 'show';

const ICONS: Record<SymbolKind, { name: IconName; color: ColorName }> = {
  show: { name: 'music-note', color: 'accent' },
  available: { name: 'check-bold', color: 'income' },
  busy: { name: 'close-thick', color: 'expense' },
};

export function DaySymbol({ kind }: { kind: SymbolKind }): ReactElement {
  return <Icon {...ICONS[kind]} size={16} />;
}
