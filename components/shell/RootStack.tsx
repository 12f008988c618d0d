import { Stack } from 'expo-router';
import { Platform } from 'react-native';
import { palette } from '@/constants/palette';
import { useHasExpired } from '@/hooks/useSync';
import { inScene } from './scene';

// Every route in app/ but sign-in. The first is where signing in leads.
const signedInRoutes = [
  '(tabs)',
  ...['audit/[id]/index', 'audit/[id]/run', 'audit/[id]/submit', 'audit/[id]/submit-section', 'capture'],
  ...['issue/new', 'issue/[id]', 'review/[id]', 'report/[id]', 'schedule/new', 'schedule/[id]'],
  ...['notices', 'pending-uploads'],
  ...['users', 'units', 'checklists'].flatMap((list) =>
    ['index', 'new', '[id]'].map((page) => `admin/${list}/${page}`),
  ),
  ...['checklists/import', 'risk-weights', 'grade-bands', 'time-zone', 'api-keys'].map(
    (page) => `admin/${page}`,
  ),
];

const screenOptions = {
  // The one top bar is mounted above the stack, and reads each screen's `title` and `headerShown`.
  header: () => null,
  contentStyle: { backgroundColor: palette.page },
  // Otherwise a browser gives covered screens no size, and a list whose rows measure nothing draws them all.
  presentation: Platform.select({ web: 'transparentModal' } as const),
};

export function RootStack({ isSignedIn }: { isSignedIn: boolean }) {
  const hasExpired = useHasExpired();
  return (
    <Stack screenOptions={screenOptions} screenLayout={inScene}>
      <Stack.Protected guard={isSignedIn}>
        {signedInRoutes.map((name) => (
          <Stack.Screen key={name} name={name} />
        ))}
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn || hasExpired}>
        <Stack.Screen name="sign-in" options={{ title: 'Sign in' }} />
      </Stack.Protected>
    </Stack>
  );
}
