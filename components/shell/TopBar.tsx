import { router, useNavigationContainerRef, useSegments } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Text } from '@/components/ui';
import { useSyncNow } from '@/hooks/useSync';
import { FailureBanner, IncomingNotice } from './LinkBanners';
import { LinkStatus } from './LinkStatus';
import { NoticeBell } from './NoticeBell';
import { useHomePath } from './useHomePath';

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

export function TopBar() {
  const { top } = useSafeAreaInsets();
  const segments: string[] = useSegments();
  const title = useScreenOption('title');
  const isShown = useScreenOption('headerShown') !== false;
  const syncNow = useSyncNow();
  const home = useHomePath();
  const goBack = () => (router.canGoBack() ? router.back() : router.replace(home));
  const isOnTab = segments[0] === '(tabs)';
  const isInRunner = segments.at(-1) === 'run';
  if (!isShown) return null;

  return (
    <View role="banner">
      <View className="border-b border-line bg-card" style={{ paddingTop: top }}>
        <View className="flex-row items-center px-1 py-0.5">
          <View className="min-w-16 grow basis-0">
            {isOnTab ? <NoticeBell /> : <IconButton icon="arrow-back" label="Back" onPress={goBack} />}
          </View>
          <Text role="heading" aria-level={1} variant="bar" numberOfLines={2} className="shrink text-center">
            {title ?? 'Internal Audit'}
          </Text>
          <IconButton icon="refresh-outline" label="Refresh" onPress={syncNow} />
          <View className="min-w-16 grow basis-0 items-end">
            {/* The runner's progress line has its own count. */}
            <LinkStatus withCount={!isInRunner} />
          </View>
        </View>
      </View>
      <FailureBanner isSigningIn={segments[0] === 'sign-in'} isInRunner={isInRunner} />
      {/* Only over the tabs: elsewhere it would move an answer or a field under the thumb. */}
      {isOnTab && <IncomingNotice />}
    </View>
  );
}
