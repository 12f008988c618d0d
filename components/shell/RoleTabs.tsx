import { Tabs } from 'expo-router';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '@/components/ui';
import { palette } from '@/constants/palette';
import { canAudit, manages } from '@/domain/access';
import type { Role } from '@/domain/schemas/common';
import { useSignedIn } from '@/hooks/useSession';
import { inScene } from './scene';

const everyone = () => true;

const tabs: {
  name: string;
  label: string;
  title?: string;
  icon: IconName;
  isFor: (role: Role) => boolean;
}[] = [
  { name: 'index', label: 'Audits', title: 'My audits', icon: 'clipboard-outline', isFor: canAudit },
  { name: 'issues', label: 'Issues', icon: 'flag-outline', isFor: everyone },
  { name: 'review', label: 'Review', icon: 'checkmark-done-outline', isFor: manages },
  { name: 'dashboard', label: 'Dashboard', icon: 'bar-chart-outline', isFor: manages },
  { name: 'admin', label: 'Admin', icon: 'grid-outline', isFor: (role) => role === 'admin' },
  { name: 'settings', label: 'Settings', icon: 'settings-outline', isFor: everyone },
];

export function RoleTabs() {
  const { role } = useSignedIn().user;
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs
      screenLayout={inScene}
      screenOptions={{
        header: () => null,
        sceneStyle: { backgroundColor: palette.page },
        tabBarActiveTintColor: palette.primary.dark,
        tabBarInactiveTintColor: palette.muted,
        tabBarActiveBackgroundColor: palette.info.soft,
        tabBarHideOnKeyboard: true,
        tabBarStyle: { height: 58 + bottom, borderColor: palette.line },
        tabBarLabelStyle: { fontFamily: 'Inter_600SemiBold', fontWeight: 'normal', lineHeight: 16 },
      }}
    >
      {tabs.map(({ name, label, title = label, icon, isFor }) => (
        <Tabs.Protected key={name} guard={isFor(role)}>
          <Tabs.Screen
            name={name}
            options={{
              title,
              tabBarLabel: label,
              tabBarAccessibilityLabel: label,
              tabBarIcon: ({ focused }) => <Icon name={icon} size={24} color={focused ? 'link' : 'muted'} />,
            }}
          />
        </Tabs.Protected>
      ))}
    </Tabs>
  );
}
