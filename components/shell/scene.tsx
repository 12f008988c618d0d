import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

function Scene({ children }: { children: ReactNode }) {
  return <View className={useIsFocused() ? 'flex-1' : 'flex-1 web:invisible'}>{children}</View>;
}

/** A navigator's `screenLayout`. A browser only stacks the other screens behind, where the keyboard would reach them. */
export const inScene = ({ children }: { children: ReactNode }) => <Scene>{children}</Scene>;
