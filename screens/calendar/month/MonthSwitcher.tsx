import { addMonths } from 'date-fns/addMonths';
import type { ReactElement } from 'react';
import { OutlinedIconButton } from '../../../components/buttons/IconButton';
import { Fill, Row } from '../../../components/layout/containers';
import { Figure } from '../../../components/text';
import { formatMonth } from '../../../formatters/dates';
import {
  getIsoMonth,
  getLocalIsoDate,
  getLocalNoon,
  type IsoDate,
} from '../../../model/common/isoDate';
import { MAX_BAR_FONT_SCALE } from '../../../theme/metrics';

interface Props {
  selectedDate: IsoDate;
  onSelectDate(date: IsoDate): void;
}

export function MonthSwitcher({
  selectedDate,
  onSelectDate,
}: Props): ReactElement {
  const shiftMonth = (monthCount: number): void =>
    onSelectDate(
      getLocalIsoDate(addMonths(getLocalNoon(selectedDate), monthCount)),
    );

  return (
    <Row>
      <OutlinedIconButton
        icon="chevron-left"
        label="Previous month"
        onPress={() => shiftMonth(-1)}
      />
      <Fill>
        <Figure
          role="heading"
          $align="center"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {formatMonth(getIsoMonth(selectedDate))}
        </Figure>
      </Fill>
      <OutlinedIconButton
        icon="chevron-right"
        label="Next month"
        onPress={() => shiftMonth(1)}
      />
    </Row>
  );
}
