import { Redirect, router, Stack, useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { CaptureScreen } from '@/components/evidence/CaptureScreen';

type Params = Partial<Record<'auditId' | 'unitId' | 'questionId' | 'draftKey', string>>;

const leave = () => (router.canGoBack() ? router.back() : router.replace('/'));

export default function CaptureRoute() {
  const { auditId, unitId, questionId, draftKey } = useLocalSearchParams<Params>();
  const holder = questionId ? { questionId } : draftKey && { draftKey };
  if (!auditId || !unitId || !holder) return <Redirect href="/" />;
  return (
    <>
      <Stack.Screen options={{ title: 'Add evidence', headerShown: false }} />
      <StatusBar style="light" />
      <CaptureScreen key={questionId ?? draftKey} target={{ auditId, unitId, ...holder }} onDone={leave} />
    </>
  );
}
