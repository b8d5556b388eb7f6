import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { Touchable } from '../../components/buttons/Touchable';
import { LabeledValue } from '../../components/feedback/LabeledValue';
import { Row } from '../../components/layout/containers';
import { useAccount, useTables } from '../../contexts/AccountContext';
import { formatCents } from '../../formatters/money';
import { sumOwedByUser } from '../../model/payouts/payables';
import { sumOwedToUser } from '../../model/payouts/receivables';
import type { ColorName } from '../../theme/themes';

const WrappingRow = styled(Row)`
  flex-wrap: wrap;
`;

const TotalArea = styled(Touchable)`
  flex-grow: 1;
  min-width: 45%;
`;

interface TotalProps {
  label: string;
  amountCents: number;
  color: ColorName;
  onPress(): void;
}

function TotalButton({
  label,
  amountCents,
  color,
  onPress,
}: TotalProps): ReactElement {
  const value = formatCents(amountCents);
  return (
    <TotalArea label={`${label}, ${value}`} onPress={onPress}>
      <LabeledValue
        label={label}
        value={value}
        color={amountCents > 0 ? color : 'textPrimary'}
        size="large"
        align="center"
      />
    </TotalArea>
  );
}

export function OwedTotals(): ReactElement {
  const navigation = useNavigation();
  const { userId } = useAccount();
  const tables = useTables('show', 'lineupMember', 'payout', 'moneyEntry');
  const [owedToUserCents, owedByUserCents] = useMemo(
    () => [sumOwedToUser(tables, userId), sumOwedByUser(tables, userId)],
    [tables, userId],
  );
  return (
    <WrappingRow>
      <TotalButton
        label="Owed to you"
        amountCents={owedToUserCents}
        color="income"
        onPress={() => navigation.navigate('OwedToYou')}
      />
      <TotalButton
        label="You owe"
        amountCents={owedByUserCents}
        color="warning"
        onPress={() => navigation.navigate('YouOwe')}
      />
    </WrappingRow>
  );
}
