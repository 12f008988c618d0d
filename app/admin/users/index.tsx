import { OfficePage } from '@/components/admin/OfficePage';
import { UserList } from '@/components/admin/UserList';

export default function UsersRoute() {
  return (
    <OfficePage title="Users and roles">
      <UserList />
    </OfficePage>
  );
}
