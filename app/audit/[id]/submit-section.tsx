import { Stack, useLocalSearchParams } from 'expo-router';
import { SectionSummary } from '@/components/submit/SectionSummary';
import { QueryState } from '@/components/ui';
import { useAudit } from '@/hooks/useAudit';

export default function SubmitSectionRoute() {
  const { id, sectionId } = useLocalSearchParams<{ id: string; sectionId: string }>();
  const { data: view, ...loading } = useAudit(id);
  const template = view?.template;
  const section = template?.sections.find((candidate) => candidate.id === sectionId);
  return (
    <>
      <Stack.Screen options={{ title: 'Section summary' }} />
      <QueryState
        query={{ ...loading, data: view && template && section ? { view, template, section } : undefined }}
      >
        {(ready) => <SectionSummary {...ready} />}
      </QueryState>
    </>
  );
}
