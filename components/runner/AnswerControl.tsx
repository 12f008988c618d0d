import type { Question } from '@/domain/schemas/template';
import { AnswerChoices } from './AnswerChoices';
import { SavingNumber, SavingText } from './typedFields';

interface Props {
  question: Question;
  number: number;
  value: string | null | undefined;
  /** Text that could not be saved stays in its field. */
  unsavedValue: string | null | undefined;
  readOnly: boolean;
  onSave: (value: string | null) => void;
}

export function AnswerControl({ question, number, value, unsavedValue, readOnly, onSave }: Props) {
  const { id, type } = question;
  if (type === 'yesno' || type === 'rating') {
    const label = `Answer to question ${number}`;
    return <AnswerChoices type={type} label={label} value={value} readOnly={readOnly} onChoose={onSave} />;
  }
  const Field = type === 'number' ? SavingNumber : SavingText;
  const label = type === 'number' ? 'Number' : 'Answer';
  // The key stops a reused row from showing what was typed for another question.
  return <Field key={id} label={label} saved={unsavedValue || value} readOnly={readOnly} onSave={onSave} />;
}
