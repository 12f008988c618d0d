import { router } from 'expo-router';
import { counted, roleLabels } from '@/domain/wording';
import { useUsers } from '@/hooks/admin/queries';
import { AdminList } from './AdminList';
import { EntryCard } from './EntryCard';

export function UserList() {
  return (
    <AdminList
      plural="users"
      icon="people-outline"
      query={useUsers()}
      textsOf={(user) => [user.displayName, user.username, roleLabels[user.role]]}
      cardOf={(user) => (
        <EntryCard
          title={user.displayName}
          lines={[
            user.role === 'auditee'
              ? `${user.username} · ${counted(user.unitIds.length, 'unit')}`
              : user.username,
          ]}
          chip={user.active ? roleLabels[user.role] : 'Deactivated'}
          tone={user.active ? 'info' : 'neutral'}
          onPress={() => router.push(`/admin/users/${user.id}`)}
        />
      )}
      whenEmpty="Add the people who run and answer audits."
      add={{ label: 'Add user', onPress: () => router.push('/admin/users/new') }}
    />
  );
}
