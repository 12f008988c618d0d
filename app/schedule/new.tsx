import { ScheduleEditor } from '@/components/schedule/ScheduleEditor';

export default function NewScheduleRoute() {
  return <ScheduleEditor />;
}
