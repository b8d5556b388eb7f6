import {
  useCallback,
  useRef,
  type ComponentRef,
  type ReactElement,
} from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import styled from 'styled-components/native';
import { ScrollViewGetterContext } from '../learn/useScrollIntoView';

// The minimum height keeps one field in view when FooterMessages and the keyboard are both open.
const FillingScrollView = styled.ScrollView`
  flex: 1;
  min-height: 80px;
  border-bottom-width: 1px;
  border-bottom-color: ${({ theme }) => theme.colors.surface};
`;

/** The scrolling body of a screen. Its rows span the full width. */
export function ScrollContent(props: ScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const getScrollView = useCallback(() => scrollViewRef.current, []);
  return (
    <ScrollViewGetterContext value={getScrollView}>
      <FillingScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        {...props}
      />
    </ScrollViewGetterContext>
  );
}
