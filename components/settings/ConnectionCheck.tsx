import { Banner, Button, Dialog, Loading, ValueRow } from '@/components/ui';
import { useConnectionCheck } from '@/hooks/useAccount';

export function ConnectionCheck({ onClose }: { onClose: () => void }) {
  const { result, checkAgain } = useConnectionCheck();
  return (
    <Dialog
      title="Connection"
      onClose={onClose}
      actions={
        <>
          <Button variant="secondary" label="Check again" disabled={!result} onPress={checkAgain} />
          <Button label="Close" onPress={onClose} />
        </>
      }
    >
      {result ? (
        <>
          <ValueRow label="Network" value={result.hasNetwork ? 'Connected' : 'None reported'} />
          <ValueRow label="Server" value={result.failure === undefined ? 'Reachable' : 'Not reachable'} />
          {result.latencyMs !== undefined && <ValueRow label="Round trip" value={`${result.latencyMs} ms`} />}
          {result.failure !== undefined && <Banner tone="warning" message={result.failure} />}
        </>
      ) : (
        <Loading label="Checking…" />
      )}
    </Dialog>
  );
}
