import { useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import PagerView from 'react-native-pager-view';

export interface PagerProps {
  page: number;
  onPageChange: (page: number) => void;
  children: ReactNode[];
}

/** Pages side by side, to swipe between. */
export function Pager({ page, onPageChange, children }: PagerProps) {
  const pager = useRef<PagerView>(null);
  useEffect(() => pager.current?.setPage(page), [page]);

  return (
    <PagerView
      ref={pager}
      testID="pager"
      style={{ flex: 1 }}
      initialPage={page}
      onPageSelected={(event) => onPageChange(event.nativeEvent.position)}
    >
      {children.map((child, index) => (
        <View key={index} collapsable={false} aria-hidden={index !== page}>
          {child}
        </View>
      ))}
    </PagerView>
  );
}
