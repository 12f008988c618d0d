import { Stack } from 'expo-router';
import { palette } from '@/constants/palette';
import { useHasExpired } from '@/hooks/useSync';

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

// The one top bar is mounted above the stack, and reads each screen's `title` and `headerShown`.
const screenOptions = { header: () => null, contentStyle: { backgroundColor: palette.page } };

export function RootStack({ isSignedIn }: { isSignedIn: boolean }) {
  const hasExpired = useHasExpired();
  return (
    <Stack screenOptions={screenOptions}>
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
