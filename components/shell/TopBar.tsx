import { router, useNavigationContainerRef, useSegments } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Text } from '@/components/ui';
import { useSyncNow } from '@/hooks/useSync';
import { LinkBanners } from './LinkBanners';
import { LinkStatus } from './LinkStatus';
import { NoticeBell } from './NoticeBell';

interface ScreenOptions {
  title?: string;
  headerShown?: boolean;
}

/** An option of whichever screen is in front. */
function useScreenOption<Key extends keyof ScreenOptions>(key: Key): ScreenOptions[Key] {
  const navigation = useNavigationContainerRef();
  return useSyncExternalStore(
    useCallback((onChange) => navigation.addListener('options', onChange), [navigation]),
    () => (navigation.current?.getCurrentOptions() as ScreenOptions | undefined)?.[key],
  );
}

const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));

export function TopBar() {
  const { top } = useSafeAreaInsets();
  const segments: string[] = useSegments();
  const title = useScreenOption('title');
  const isShown = useScreenOption('headerShown') !== false;
  const syncNow = useSyncNow();
  if (!isShown) return null;

  return (
    <View role="banner">
      <View className="border-b border-line bg-card" style={{ paddingTop: top }}>
        <View className="flex-row items-center px-1 py-0.5">
          <View className="min-w-16 grow basis-0">
            {segments[0] === '(tabs)' ? (
              <NoticeBell />
            ) : (
              <IconButton icon="arrow-back" label="Back" onPress={goBack} />
            )}
          </View>
          <Text role="heading" aria-level={1} variant="bar" numberOfLines={2} className="shrink text-center">
            {title ?? 'Internal Audit'}
          </Text>
          <IconButton icon="refresh-outline" label="Refresh" onPress={syncNow} />
          <View className="min-w-16 grow basis-0 items-end">
            {/* The runner's progress line has its own count. */}
            <LinkStatus withCount={segments.at(-1) !== 'run'} />
          </View>
        </View>
      </View>
      <LinkBanners isSigningIn={segments[0] === 'sign-in'} />
    </View>
  );
}
