import { View } from 'react-native';
import { Banner, Card, SectionHeading, Text, ValueRow } from '@/components/ui';
import { riskGrades } from '@/domain/schemas/common';
import type { ImportedTemplate } from '@/domain/schemas/template';
import { counted, riskLabels } from '@/domain/wording';
import { describeQuestion } from '../checklists/wording';

const SECTIONS_SHOWN = 20;
const QUESTIONS_SHOWN = 3;

export function ImportPreview({ preview: { sections, reading } }: { preview: ImportedTemplate }) {
  const questions = sections.flatMap((section) => section.questions);
  const risks = riskGrades.flatMap((grade) => {
    const count = questions.filter((question) => question.riskGrade === grade).length;
    return count > 0 ? [`${count} ${riskLabels[grade].toLowerCase()}`] : [];
  });

  return (
    <>
      <Banner
        tone="success"
        message={`${counted(questions.length, 'question')} in ${counted(sections.length, 'section')}, below the headings in row ${reading.headerRow}. Risk: ${risks.join(', ')}.`}
      />
      <SectionHeading title="Preview" />
      <Card>
        {sections.slice(0, SECTIONS_SHOWN).map((section) => (
          <ValueRow
            key={section.id}
            label={section.title}
            value={counted(section.questions.length, 'question')}
          />
        ))}
        {sections.length > SECTIONS_SHOWN && (
          <Text variant="small" color="muted">
            And {counted(sections.length - SECTIONS_SHOWN, 'more section')}.
          </Text>
        )}
      </Card>
      <Card className="gap-3">
        {questions.slice(0, QUESTIONS_SHOWN).map((question, index) => (
          <View key={question.id}>
            <Text numberOfLines={3}>{`${index + 1}. ${question.text}`}</Text>
            <Text variant="small" color="muted">
              {describeQuestion(question)}
            </Text>
          </View>
        ))}
      </Card>
    </>
  );
}
