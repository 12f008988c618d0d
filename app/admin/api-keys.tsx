import { ApiKeyList } from '@/components/admin/ApiKeyList';
import { OfficePage } from '@/components/admin/OfficePage';

export default function ApiKeysRoute() {
  return (
    <OfficePage title="API keys">
      <ApiKeyList />
    </OfficePage>
  );
}
