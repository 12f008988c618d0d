import { router } from 'expo-router';
import { Button } from '@/components/ui';
import type { EvidenceTarget } from '@/services/work/views';

/** Holds nothing, since every runner row has one. `navigate` makes a double tap open one camera. */
export function AddEvidenceButton({ target }: { target: EvidenceTarget }) {
  return (
    <Button
      variant="quiet"
      icon="camera-outline"
      label="Add evidence"
      onPress={() => router.navigate({ pathname: '/capture', params: target })}
    />
  );
}
