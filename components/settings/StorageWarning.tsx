import { Banner } from '@/components/ui';
import { useQueue } from '@/hooks/useSync';

export function StorageWarning() {
  if (!useQueue().atRisk) return null;
  return (
    <Banner
      tone="caution"
      message="This browser may clear unsent work if its disk runs low. Sync as soon as you can."
    />
  );
}
