import { useLocalSearchParams } from 'expo-router';
import { RunnerScreen } from '@/components/runner/RunnerScreen';

export default function RunRoute() {
  const { id, ...destination } = useLocalSearchParams<{
    id: string;
    sectionId?: string;
    questionId?: string;
    refusedAt?: string;
  }>();
  return <RunnerScreen auditId={id} {...destination} />;
}
