import {
  createContext,
  useContext,
  useEffect,
  type ComponentRef,
  type RefObject,
} from 'react';
import type { HostInstance, ScrollView } from 'react-native';

const TOP_MARGIN = 96;

/** Returns the scroll view around a control. */
export const ScrollViewGetterContext = createContext<
  () => ComponentRef<typeof ScrollView> | null
>(() => null);

/** Scrolls the view `viewRef` near the top of its scroll view when `isEnabled` becomes true. */
export function useScrollIntoView(
  viewRef: RefObject<Pick<HostInstance, 'measureLayout'> | null>,
  isEnabled: boolean,
): void {
  const getScrollView = useContext(ScrollViewGetterContext);
  useEffect(() => {
    const scrollView = isEnabled ? getScrollView() : null;
    const contentView = scrollView?.getInnerViewRef();
    if (scrollView && contentView) {
      viewRef.current?.measureLayout(contentView, (_left, top) =>
        scrollView.scrollTo({ y: Math.max(0, top - TOP_MARGIN) }),
      );
    }
  }, [viewRef, isEnabled, getScrollView]);
}
