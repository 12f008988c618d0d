import { router } from 'expo-router';
import { useEffect } from 'react';
import { Banner } from '@/components/ui';
import { useHasExpired, useIncomingNotice, useIsOffline, useLink } from '@/hooks/useSync';

const NOTICE_SHOWN_MS = 8_000;

export function FailureBanner({ isSigningIn, isInRunner }: { isSigningIn: boolean; isInRunner: boolean }) {
  const { failure } = useLink();
  const isOffline = useIsOffline();
  const hasExpired = useHasExpired();
  // A signal that comes and goes would move the answers under the thumb. The bar's icon shows it there.
  if (!failure || (isInRunner && !hasExpired)) return null;
  if (isOffline) {
    return (
      <Banner
        flush
        tone="warning"
        icon="cloud-offline-outline"
        message="You are offline. Audit work is saved here."
      />
    );
  }
  const signIn = { label: 'Sign in again', onPress: () => router.navigate('/sign-in') };
  return (
    <Banner
      flush
      tone="caution"
      message={failure.detail}
      action={hasExpired && !isSigningIn ? signIn : undefined}
    />
  );
}

/** It passes by itself, since the notice stays listed until it is read. */
export function IncomingNotice() {
  const { notice, dismiss } = useIncomingNotice();
  useEffect(() => {
    if (!notice) return;
    const timer = setTimeout(dismiss, NOTICE_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [notice, dismiss]);

  if (!notice) return null;
  return (
    <Banner
      flush
      icon="notifications-outline"
      message={notice.text}
      action={{ label: 'Hide', onPress: dismiss }}
    />
  );
}
