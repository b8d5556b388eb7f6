import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../Icon';
import { Fill } from '../layout/containers';
import { Caption, RowTitle } from '../text';

const TouchRow = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${SPACING.medium}px;
  min-height: ${MIN_TOUCH_SIZE}px;
`;

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): unknown;
}

/** An on/off setting. The whole row is the control. Place it in a PaddedStack or a HeaderPanel. */
export function SwitchRow({
  label,
  hint,
  value,
  onChange,
}: Props): ReactElement {
  return (
    <TouchRow
      role="switch"
      label={label}
      accessibilityHint={hint}
      aria-checked={value}
      onPress={() => onChange(!value)}
    >
      <Fill>
        <RowTitle>{label}</RowTitle>
        {hint ? <Caption>{hint}</Caption> : null}
      </Fill>
      <Icon
        name={value ? 'toggle-switch' : 'toggle-switch-off-outline'}
        color={value ? 'accent' : 'textSecondary'}
        size={52}
      />
    </TouchRow>
  );
}
