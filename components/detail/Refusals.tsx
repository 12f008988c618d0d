import { router } from 'expo-router';
import { Banner } from '@/components/ui';
import { groupBy } from '@/domain/groupBy';
import { counted } from '@/domain/wording';
import type { AuditView } from '@/services/work/views';

/** What the server turned down and why. Refused questions that share a section and a reason share a banner. */
export function Refusals({ view: { audit, template, refusals } }: { view: AuditView }) {
  const whole = refusals[audit.id];
  const lines = (template?.sections ?? []).flatMap(({ id, title, questions }) => {
    const refused = questions.filter((question) => refusals[question.id]);
    const byReason = groupBy(refused, (question) => refusals[question.id]?.detail);
    const onQuestions = [...byReason].map(([reason, alike]) => ({
      message: `The server refused work on ${counted(alike.length, 'question')} in “${title}”. ${reason}`,
      query: `sectionId=${id}&questionId=${alike[0]?.id}`,
    }));
    const submission = refusals[id];
    if (!submission) return onQuestions;
    const message = `The server refused the submission of “${title}”. ${submission.detail}`;
    return [{ message, query: `sectionId=${id}` }, ...onQuestions];
  });

  return (
    <>
      {whole && (
        <Banner
          tone="danger"
          message={`The server refused your last step on this audit. ${whole.detail}`}
          action={{ label: 'Pending uploads', onPress: () => router.navigate('/pending-uploads') }}
        />
      )}
      {lines.map(({ message, query }) => (
        <Banner
          key={query}
          tone="danger"
          message={message}
          action={{ label: 'Open', onPress: () => router.push(`/audit/${audit.id}/run?${query}`) }}
        />
      ))}
    </>
  );
}
