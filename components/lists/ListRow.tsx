import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import styled, { css } from 'styled-components/native';
import { SPACING } from '../../theme/metrics';
import type { ColorName } from '../../theme/themes';
import { Touchable } from '../buttons/Touchable';
import { Icon, type IconName } from '../Icon';
import { Caption, RowTitle } from '../text';

const MIN_TEXT_WIDTH = 110;

// The top border separates highlighted rows from each other and from the header panel.
const rowStyle = css<{ $isHighlighted: boolean }>`
  flex-direction: row;
  align-items: center;
  gap: ${SPACING.medium}px;
  min-height: 64px;
  padding: 12px ${SPACING.medium}px;
  border-top-width: 1px;
  border-top-color: ${({ theme }) => theme.colors.background};
  border-bottom-width: 1px;
  border-bottom-color: ${({ theme }) => theme.colors.surface};
  background-color: ${({ theme, $isHighlighted }) => ($isHighlighted ? theme.colors.surface : 'transparent')};
`;

const StaticRow = styled.View<{ $isHighlighted: boolean }>`
  ${rowStyle}
`;

const PressableRow = styled(Touchable)<{ $isHighlighted: boolean }>`
  ${rowStyle}
`;

// The value moves below the text when both do not fit.
const Content = styled.View`
  flex: 1;
  flex-direction: row;
  flex-wrap: wrap;
  align-items: center;
  column-gap: ${SPACING.small}px;
`;

// Yoga ignores the basis of a row's only flexible child if that child can also shrink.
const TextColumn = styled.View<{ $fontScale: number }>`
  flex: 1 0 ${({ $fontScale }) => MIN_TEXT_WIDTH * $fontScale}px;
  max-width: 100%;
`;

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** A further line in gold, for a state that needs attention. */
  warning?: string;
  /** What `leading` displays, for a screen reader. */
  accessibilityHint?: string;
  icon?: IconName;
  iconColor?: ColorName;
  /** Displayed in place of `icon`. */
  leading?: ReactNode;
  /** An amount or count on the right. */
  value?: string;
  valueColor?: ColorName;
  /** An icon or badge at the end. In a row without `onPress` it may be a button. */
  trailing?: ReactNode;
  onPress?(): unknown;
  /** Set by ExpandableRow. */
  isExpanded?: boolean;
  /** Set by MultiSelectList. It makes the row a checkbox. */
  isChecked?: boolean;
}

export function ListRow(props: ListRowProps): ReactElement {
  const {
    title,
    subtitle,
    warning,
    icon,
    value,
    onPress,
    isExpanded,
    isChecked,
  } = props;
  const { fontScale } = useWindowDimensions();
  const content = (
    <>
      {icon ? <Icon name={icon} color={props.iconColor} /> : props.leading}
      <Content>
        <TextColumn $fontScale={fontScale}>
          <RowTitle numberOfLines={2}>{title}</RowTitle>
          {subtitle ? <Caption numberOfLines={3}>{subtitle}</Caption> : null}
          {warning ? <Caption $color="warning">{warning}</Caption> : null}
        </TextColumn>
        {value ? <RowTitle $color={props.valueColor}>{value}</RowTitle> : null}
      </Content>
      {props.trailing}
    </>
  );
  if (!onPress) {
    return <StaticRow $isHighlighted={false}>{content}</StaticRow>;
  }
  return (
    <PressableRow
      role={isChecked === undefined ? 'button' : 'checkbox'}
      label={[title, subtitle, warning, value].filter(Boolean).join(', ')}
      accessibilityHint={props.accessibilityHint}
      aria-expanded={isExpanded}
      aria-checked={isChecked}
      onPress={onPress}
      $isHighlighted={Boolean(isExpanded || isChecked)}
    >
      {content}
    </PressableRow>
  );
}

/** A ListRow that opens another screen. */
export function LinkRow(props: ListRowProps): ReactElement {
  return (
    <ListRow
      trailing={<Icon name="chevron-right" color="textSecondary" />}
      {...props}
    />
  );
}
