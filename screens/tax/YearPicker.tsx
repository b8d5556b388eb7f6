import type { ReactElement } from 'react';
import { OutlinedIconButton } from '../../components/buttons/IconButton';
import { useAnnouncement } from '../../components/feedback/useAnnouncement';
import { Fill, Row } from '../../components/layout/containers';
import { Figure } from '../../components/text';

interface Props {
  /** In ascending order. */
  years: readonly number[];
  value: number;
  onChange(year: number): void;
}

export function YearPicker({ years, value, onChange }: Props): ReactElement {
  const earlierYears = years.filter(year => year < value);
  const laterYears = years.filter(year => year > value);
  const label = `Tax year ${value}`;
  useAnnouncement(label);
  return (
    <Row>
      <OutlinedIconButton
        icon="chevron-left"
        label="Previous year"
        disabled={earlierYears.length === 0}
        onPress={() => onChange(earlierYears[earlierYears.length - 1])}
      />
      <Fill>
        <Figure $align="center" aria-label={label}>
          {value}
        </Figure>
      </Fill>
      <OutlinedIconButton
        icon="chevron-right"
        label="Next year"
        disabled={laterYears.length === 0}
        onPress={() => onChange(laterYears[0])}
      />
    </Row>
  );
}
