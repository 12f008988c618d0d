import { useFonts } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { View } from 'react-native';
import { ErrorState, fonts, Screen } from '@/components/ui';
import { useSessionActions, useSessionStatus } from '@/hooks/useSession';
import { useBlockedBy } from '@/hooks/useSync';
import { BlockedScreen } from './BlockedScreen';
import { RootStack } from './RootStack';
import { TopBar } from './TopBar';

export function Shell() {
  const [hasFonts, fontError] = useFonts(fonts);
  const { status, error } = useSessionStatus();
  const { restore } = useSessionActions();
  const blockedBy = useBlockedBy();
  const isReady = (hasFonts || fontError !== null) && status !== 'loading';

  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  if (status === 'failed') {
    return (
      <Screen>
        <ErrorState title="Internal Audit could not start" error={error} onRetry={restore} />
      </Screen>
    );
  }

  const isSignedIn = status === 'signedIn';
  const block = isSignedIn ? blockedBy : null;
  return (
    <>
      {block && <BlockedScreen reason={block} />}
      {/* Hidden and not unmounted, so that a half-written form is still there when access returns. */}
      <View
        aria-hidden={block !== null}
        className={`bg-page ${block ? 'pointer-events-none absolute inset-0 opacity-0 web:invisible' : 'flex-1'}`}
      >
        {isSignedIn && <TopBar />}
        <View role="main" className="flex-1">
          <RootStack isSignedIn={isSignedIn} />
        </View>
      </View>
    </>
  );
}
