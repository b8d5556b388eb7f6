import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Icon } from '../Icon';
import { TextBox } from './TextBox';

const Container = styled.View`
  justify-content: center;
`;

const IndentedTextBox = styled(TextBox)`
  padding-left: 38px;
`;

const IconSlot = styled.View`
  position: absolute;
  left: 12px;
  pointer-events: none;
`;

interface Props {
  /** What a screen reader announces, such as "Search shows". */
  label: string;
  value: string;
  onChange(value: string): void;
  placeholder?: string;
}

export function SearchBox({
  placeholder = 'Search',
  ...props
}: Props): ReactElement {
  return (
    <Container>
      <IndentedTextBox
        {...props}
        placeholder={placeholder}
        enterKeyHint="search"
        autoCorrect={false}
        maxLength={200}
      />
      <IconSlot>
        <Icon name="magnify" color="textSecondary" size={22} />
      </IconSlot>
    </Container>
  );
}
