import { SUBMIT_STEP } from '@/domain/schemas/template';
import { number, rating, text, yesNo, type SampleChecklist } from './questions';

export const shop: SampleChecklist = {
  name: 'Shop standards audit',
  workflowSteps: [SUBMIT_STEP, 'approve'],
  sections: [
    {
      title: 'Shop floor',
      questions: [
        yesNo('low', 'Are the opening hours shown at the entrance?'),
        yesNo('medium', 'Do shelf prices match the till for ten sampled items?'),
        yesNo('high', 'Are the aisles free of spills and trip hazards?'),
        yesNo('critical', 'Are all fire exits unlocked and clear?', { weight: 2 }),
        rating('low', 'How full and tidy are the shelves?'),
        number('low', 'Number of empty shelf facings', { mandatory: false, reading: '6' }),
      ],
    },
    {
      title: 'Food safety and stockroom',
      questions: [
        number('high', 'Temperature of the dairy chiller (°C)', { reading: '3.5' }),
        yesNo('critical', 'Are all chillers at ≤ 5 °C and all freezers at ≤ −18 °C?'),
        yesNo('medium', 'Is the temperature log filled in twice a day?', { evidenceRequired: true }),
        yesNo('critical', 'Is every sampled product within its use-by date?'),
        yesNo('high', 'Is the stockroom free of signs of pests?'),
        yesNo('medium', 'Are cleaning chemicals stored away from food?'),
        rating('medium', 'How well is stock rotated?'),
      ],
    },
    {
      title: 'Tills and staff',
      questions: [
        yesNo('high', 'Does the safe count agree with the cash book?', { weight: 1.5 }),
        yesNo('medium', 'Are refunds approved by a supervisor?'),
        yesNo('high', 'Is the log of refused age-restricted sales up to date?'),
        yesNo('low', 'Is the first-aid kit complete and in date?'),
        rating('low', 'How helpful are staff to customers?', { mandatory: false }),
        text('low', "Manager's comments", {
          mandatory: false,
          reading: 'Deliveries now arrive before opening, which has cleared the aisles.',
        }),
      ],
    },
  ],
};
