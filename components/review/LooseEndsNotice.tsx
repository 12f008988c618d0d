import { Banner } from '@/components/ui';
import type { LooseEnds } from '@/domain/gates';
import { counted, describeReceipt } from '@/domain/wording';

/** What holds up an approval. It draws nothing when nothing does. */
export function LooseEndsNotice({ ends }: { ends: LooseEnds<unknown> }) {
  const late = [
    ends.lateAnswers.length > 0 && counted(ends.lateAnswers.length, 'late answer'),
    ends.lateEvidence.length > 0 && counted(ends.lateEvidence.length, 'late file'),
  ].filter(Boolean);
  return (
    <>
      {ends.awaitedFiles.length > 0 && (
        <Banner tone="warning" icon="hourglass-outline" message={describeReceipt(ends)} />
      )}
      {late.length > 0 && (
        <Banner tone="caution" message={`${late.join(' and ')}, not counted in the score`} />
      )}
    </>
  );
}
