import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { formatIsoDate } from '../../formatters/dates';
import type { IsoDate } from '../../model/common/isoDate';
import { Figure, Label } from '../text';

export const DateColumn = styled.View`
  min-width: 40px;
  align-items: center;
`;

/** The month over the day, at the start of a row. */
export function ShowDate({ date }: { date: IsoDate }): ReactElement {
  return (
    <DateColumn>
      <Label>{formatIsoDate(date, 'MMM')}</Label>
      <Figure>{formatIsoDate(date, 'd')}</Figure>
    </DateColumn>
  );
}
