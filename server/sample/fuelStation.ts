import { defaultWorkflow } from '@/domain/schemas/template';
import { number, rating, text, yesNo, type SampleChecklist } from './questions';

export const fuelStation: SampleChecklist = {
  name: 'Fuel station safety audit',
  workflowSteps: defaultWorkflow,
  sections: [
    {
      title: 'Forecourt',
      questions: [
        yesNo('critical', 'Does the emergency stop cut power to every pump?', { weight: 2 }),
        yesNo('high', 'Are hoses and nozzles free of cracks and leaks?'),
        yesNo('high', 'Is a serviced extinguisher within reach of each island?', { evidenceRequired: true }),
        yesNo('medium', 'Is the spill kit complete?'),
        yesNo('medium', 'Can the no-smoking and engine-off signs be read from each pump?'),
        yesNo('low', 'Do all canopy lights work?'),
        rating('low', 'How sound and clean is the forecourt surface?'),
      ],
    },
    {
      title: 'Tanks and measures',
      questions: [
        yesNo('critical', 'Is the leak detection system on and free of alarms?', { weight: 2 }),
        yesNo('high', 'Are fill points locked and labelled with their grade?'),
        number('medium', 'Water found in the diesel tank (mm)', { reading: '0' }),
        yesNo('high', 'Is wet stock reconciled daily, with a variance of ≤ 0.5%?'),
        yesNo('high', 'Are the calibration seals intact on every dispenser?', { evidenceRequired: true }),
        number('medium', 'Volume delivered into the 20-litre test measure (litres)', { reading: '20.02' }),
        yesNo('medium', 'Was the drain interceptor emptied in the last six months?'),
      ],
    },
    {
      title: 'Records and training',
      questions: [
        yesNo('critical', 'Is the licence to store fuel in force?'),
        yesNo('high', 'Is the electrical inspection certificate less than a year old?'),
        yesNo('medium', 'Is a delivery checklist signed for every tanker?'),
        rating('high', 'How well can the attendant describe what to do after a spill?'),
        yesNo('low', 'Do the prices on the sign match the pumps?'),
        yesNo('low', 'Is the tyre inflator within its calibration date?', { mandatory: false }),
        text('low', 'Incidents since the last audit', { mandatory: false, reading: 'None reported.' }),
      ],
    },
  ],
};
