import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useRef, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { column } from './theme';

interface Props {
  children: ReactNode;
  /** False when the screen brings its own list, which then gets the full height and no padding. */
  scroll?: boolean;
  /** Stays in view below the content and above the keyboard. */
  footer?: ReactNode;
  /** Classes for the content column. */
  className?: string;
}

export function Screen({ children, scroll = true, footer, className = '' }: Props) {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  // The keyboard's position is reported in the window, so the avoiding view must know what lies above it.
  const frame = useRef<View>(null);
  const [top, setTop] = useState(0);

  return (
    <View
      ref={frame}
      onLayout={() => frame.current?.measureInWindow((_x, y) => setTop(y))}
      className="flex-1 bg-page"
      style={{ paddingBottom: isAboveTabBar ? 0 : insets.bottom }}
    >
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={{ flex: 1 }}>
        {scroll ? (
          <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerClassName="grow">
            <View className={`${column} grow gap-3 p-4 ${className}`}>{children}</View>
          </ScrollView>
        ) : (
          <View className={`${column} flex-1 ${className}`}>{children}</View>
        )}
        {footer && (
          <View className="border-t border-line bg-card">
            <View className={`${column} gap-2 px-4 py-3`}>{footer}</View>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}
