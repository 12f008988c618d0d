import { OfficePage } from '@/components/admin/OfficePage';
import { UserForm } from '@/components/admin/UserForm';

export default function NewUserRoute() {
  return (
    <OfficePage title="New user">
      <UserForm />
    </OfficePage>
  );
}
