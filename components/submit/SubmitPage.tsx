import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Banner, Button, errorMessage, Screen } from '@/components/ui';
import { useIsOffline } from '@/hooks/useSync';

interface Props {
  label: string;
  onSubmit: () => Promise<void>;
  children: ReactNode;
}

/** A summary, and under it the button that cannot be taken back. */
export function SubmitPage({ label, onSubmit, children }: Props) {
  const isOffline = useIsOffline();
  const [error, setError] = useState<unknown>();
  const footer = (
    <>
      {error !== undefined && <Banner tone="danger" message={errorMessage(error)} />}
      <Button label={label} icon="lock-closed-outline" onPress={() => onSubmit().catch(setError)} />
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
