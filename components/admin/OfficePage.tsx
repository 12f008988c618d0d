import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Banner, EmptyState } from '@/components/ui';
import { describeProblem } from '@/domain/problems';
import type { Role } from '@/domain/schemas/common';
import { useSignedIn } from '@/hooks/useSession';
import { useIsOffline } from '@/hooks/useSync';

interface Props {
  title: string;
  /** Admins alone, unless this says otherwise. The server checks the role too. */
  allows?: (role: Role) => boolean;
  whenOffline?: string;
  children: ReactNode;
}

/** A screen that is for some roles only and needs a connection, and says so when either is lacking. */
export function OfficePage({
  title,
  allows = (role) => role === 'admin',
  whenOffline = 'Administration needs a connection.',
  children,
}: Props) {
  const { user } = useSignedIn();
  const isOffline = useIsOffline();
  return (
    <View className="flex-1 bg-page">
      <Stack.Screen options={{ title }} />
      {isOffline && <Banner flush tone="caution" message={whenOffline} />}
      {allows(user.role) ? (
        children
      ) : (
        <EmptyState
          icon="lock-closed-outline"
          title={describeProblem('forbidden')}
          message="Ask an admin if you need it."
        />
      )}
    </View>
  );
}
