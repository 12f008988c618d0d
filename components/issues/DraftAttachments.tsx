import { AddEvidenceButton } from '@/components/evidence/AddEvidenceButton';
import { EvidenceStrip } from '@/components/evidence/EvidenceStrip';
import { Banner, LeaveGuard } from '@/components/ui';
import type { Draft } from '@/services/work/drafts';
import type { EvidenceTarget } from '@/services/work/views';

interface Props {
  target: EvidenceTarget;
  draft: Draft;
  /** Whether what was typed has reached the disk. If so, leaving loses nothing and asks nothing. */
  isKept: boolean;
}

export function DraftAttachments({ target, draft, isKept }: Props) {
  return (
    <>
      <EvidenceStrip items={draft.evidence} canDelete={() => true} />
      <AddEvidenceButton target={target} />
      {!isKept && (
        <Banner tone="danger" message="Your draft could not be saved on this device. Free some space." />
      )}
      <LeaveGuard when={!isKept} />
    </>
  );
}
