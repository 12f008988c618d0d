import '@/global.css';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { GestureRoot } from '@/components/shell/GestureRoot';
import { Shell } from '@/components/shell/Shell';
import { StoreProvider } from '@/hooks/StoreProvider';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

void preventAutoHideAsync();

export default function RootLayout() {
  return (
    <GestureRoot>
      <StoreProvider>
        <StatusBar style="dark" />
        <Shell />
      </StoreProvider>
    </GestureRoot>
  );
}
