import { useMemo, type ReactNode } from 'react';
import { Banner, QueryState } from '@/components/ui';
import { useAudit } from '@/hooks/useAudit';
import type { HeldAudit } from './result';

interface Props {
  auditId: string;
  children: (view: HeldAudit) => ReactNode;
}

/** Waits for an audit's answers, and says so if those it shows could not be brought up to date. */
export function WithHeldAudit({ auditId, children }: Props) {
  const { data, error, refetch } = useAudit(auditId);
  const held = useMemo(() => (data?.template ? { ...data, template: data.template } : undefined), [data]);
  return (
    <>
      {held?.needsFetch && Boolean(error) && (
        <Banner
          flush
          tone="warning"
          message="This audit has changed since these answers were loaded."
          action={{ label: 'Try again', onPress: refetch }}
        />
      )}
      <QueryState query={{ data: held, error, refetch }}>{children}</QueryState>
    </>
  );
}
