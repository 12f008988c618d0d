import { router } from 'expo-router';
import { Card, Screen, Text, Tile, TileGrid, type IconName } from '@/components/ui';
import { roleLabels } from '@/domain/wording';
import { useSignedIn } from '@/hooks/useSession';

const tiles: { label: string; icon: IconName; path: string }[] = [
  { label: 'Users and roles', icon: 'people-outline', path: 'users' },
  { label: 'Units', icon: 'business-outline', path: 'units' },
  { label: 'Checklists and workflows', icon: 'list-outline', path: 'checklists' },
  { label: 'Import a checklist', icon: 'cloud-upload-outline', path: 'checklists/import' },
  { label: 'Risk weights', icon: 'scale-outline', path: 'risk-weights' },
  { label: 'Grade bands', icon: 'ribbon-outline', path: 'grade-bands' },
  { label: 'Time zone', icon: 'globe-outline', path: 'time-zone' },
  { label: 'API keys', icon: 'key-outline', path: 'api-keys' },
];

export function AdminHome() {
  const { user, profile } = useSignedIn();
  return (
    <Screen>
      <Card className="items-center">
        <Text variant="heading" color="primary" className="text-center">
          {user.displayName}
        </Text>
        <Text variant="small" color="muted" className="text-center">
          {roleLabels[user.role]} · {profile.orgName} · {profile.orgCode.toUpperCase()}
        </Text>
      </Card>
      <TileGrid>
        {tiles.map(({ path, ...tile }) => (
          <Tile key={path} {...tile} onPress={() => router.push(`/admin/${path}`)} />
        ))}
      </TileGrid>
    </Screen>
  );
}
