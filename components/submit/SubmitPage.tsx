import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Banner, Button, FailureBanner, Screen, useAttempt } from '@/components/ui';
import { useIsOffline } from '@/hooks/useSync';

interface Props {
  label: string;
  onSubmit: () => Promise<void>;
  children: ReactNode;
}

/** A summary, and under it the button that cannot be taken back. */
export function SubmitPage({ label, onSubmit, children }: Props) {
  const isOffline = useIsOffline();
  const { failure, attempt } = useAttempt();
  const footer = (
    <>
      <FailureBanner message={failure} />
      <Button label={label} icon="lock-closed-outline" onPress={attempt(onSubmit)} />
      {/* Where the button that led here was, so that a double tap seals nothing. */}
      <Button label="Not yet" variant="quiet" onPress={router.back} />
    </>
  );
  return (
    <Screen footer={footer}>
      {children}
      {isOffline && (
        <Banner message="You can submit now. It is queued, and sent when there is a connection." />
      )}
    </Screen>
  );
}
