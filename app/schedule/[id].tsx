import { useLocalSearchParams } from 'expo-router';
import { ScheduleEditor } from '@/components/schedule/ScheduleEditor';

export default function EditScheduleRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ScheduleEditor auditId={id} />;
}
