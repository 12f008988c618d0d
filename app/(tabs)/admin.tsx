import { AdminHome } from '@/components/admin/AdminHome';
import { OfficePage } from '@/components/admin/OfficePage';

export default function AdminRoute() {
  return (
    <OfficePage title="Admin">
      <AdminHome />
    </OfficePage>
  );
}
