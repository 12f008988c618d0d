import { Redirect } from 'expo-router';
import { useHomePath } from '@/components/shell/useHomePath';

export default function NotFoundRoute() {
  return <Redirect href={useHomePath()} />;
}
