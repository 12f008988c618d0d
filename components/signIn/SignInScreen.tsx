import { useEffect, useState } from 'react';
import { Image, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen, Text } from '@/components/ui';
import { useSessionActions } from '@/hooks/useSession';
import type { Door, Profile } from '@/services/session';
import { CredentialsStep } from './CredentialsStep';
import { OrganisationStep } from './OrganisationStep';

export function SignInScreen() {
  const { top } = useSafeAreaInsets();
  const { lastProfile } = useSessionActions();
  // Null once it is known that nobody has signed in here before.
  const [last, setLast] = useState<Profile | null>();
  const [door, setDoor] = useState<Door>();

  useEffect(() => {
    lastProfile().then(
      (profile) => setLast(profile ?? null),
      () => setLast(null),
    );
  }, [lastProfile]);

  return (
    <Screen className="justify-center">
      <View className="w-full max-w-sm gap-6 self-center pb-12" style={{ paddingTop: top }}>
        <View className="items-center gap-3">
          <Image aria-hidden source={require('@/assets/logo.png')} style={{ width: 88, height: 88 }} />
          <Text role="heading" variant="title" color="link" className="text-center">
            Internal Audit
          </Text>
        </View>
        {door ? (
          <CredentialsStep door={door} onLeave={() => setDoor(undefined)} />
        ) : (
          last !== undefined && <OrganisationStep last={last} onFound={setDoor} />
        )}
      </View>
    </Screen>
  );
}
