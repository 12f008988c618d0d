import type { ErrorBoundaryProps } from 'expo-router';
import { ErrorState, Screen } from '@/components/ui';

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  return (
    <Screen>
      <ErrorState title="Something went wrong. Your saved work is safe." error={error} onRetry={retry} />
    </Screen>
  );
}
