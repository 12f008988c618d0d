import { defaultWorkflow } from '@/domain/schemas/template';
import { number, rating, text, yesNo, type SampleChecklist } from './questions';

export const bankBranch: SampleChecklist = {
  name: 'Bank branch audit',
  workflowSteps: defaultWorkflow,
  sections: [
    {
      title: 'Cash and vault',
      questions: [
        yesNo('critical', 'Does the cash counted in the vault agree with the ledger?', { weight: 2 }),
        number('high', 'Difference between counted cash and the ledger', { reading: '0' }),
        yesNo('critical', 'Is the vault opened only by two key holders together?', { weight: 2 }),
        yesNo('high', 'Was overnight cash within the insured limit on every day of last month?'),
        yesNo('high', 'Is the vault register complete and signed by both key holders?', {
          evidenceRequired: true,
        }),
        yesNo('medium', 'Is each till within its holding limit?'),
        yesNo('medium', 'Did the manager make a surprise cash count last month?'),
        yesNo('high', 'Are till differences reported on the day they arise?'),
        yesNo('medium', 'Are suspected counterfeit notes impounded and logged?'),
        yesNo('high', 'Are duplicate keys held under seal away from the branch?'),
        rating('low', 'How well are notes sorted, banded and labelled?'),
      ],
    },
    {
      title: 'Customer due diligence',
      questions: [
        number('low', 'Number of new accounts sampled', { reading: '25' }),
        yesNo('critical', 'Does every sampled account hold verified proof of identity?', { weight: 2 }),
        yesNo('high', 'Does every sampled account hold a current proof of address?'),
        yesNo('critical', 'Was each new customer screened against sanctions lists before opening?'),
        yesNo('high', 'Are beneficial owners identified for all business accounts?'),
        yesNo('high', 'Did a senior officer approve each high-risk customer?'),
        yesNo('medium', 'Are periodic customer reviews up to date?'),
        yesNo('high', 'Were large cash transactions reported within the deadline?'),
        yesNo('medium', 'Are dormant accounts reactivated only with a second approval?'),
        rating('medium', 'How well can counter staff explain how to report a suspicious transaction?'),
        text('low', 'References of account files with exceptions', { mandatory: false }),
      ],
    },
    {
      title: 'Lending',
      questions: [
        number('low', 'Number of loan files sampled', { reading: '12' }),
        yesNo('critical', "Was every sampled loan approved within the approver's authority?", { weight: 2 }),
        yesNo('high', 'Were agreements signed before the money was paid out?'),
        yesNo('high', 'Is income verified from an independent source in each file?'),
        yesNo('high', 'Are original title documents kept in a fire-resistant safe?'),
        yesNo('medium', 'Is collateral insured, with the bank named on the policy?'),
        yesNo('medium', 'Are collateral valuations less than three years old?'),
        yesNo('medium', 'Do the rates and fees charged match the offer letter?'),
        yesNo('high', 'Is follow-up recorded for every account more than 30 days in arrears?'),
        rating('low', 'How complete and orderly are the loan files?', { weight: 0.5 }),
      ],
    },
    {
      title: 'Premises and security',
      questions: [
        yesNo('critical', 'Did the intruder and panic alarms work when tested?'),
        yesNo('high', 'Do cameras cover the entrance, counters, vault door and cash machine?'),
        number('medium', 'Days of camera footage retained', { reading: '92' }),
        yesNo('high', 'Are fire extinguishers charged and within their service date?', {
          evidenceRequired: true,
        }),
        yesNo('high', 'Are emergency exits marked and free of obstruction?'),
        yesNo('medium', 'Was an evacuation drill held in the last six months?'),
        yesNo('medium', 'Is the staff area closed to the public?'),
        yesNo('low', 'Are visitors and contractors signed in and escorted?'),
        yesNo('high', 'Is the cash machine checked daily for skimming devices?'),
        yesNo('medium', 'Was the backup power supply tested last month?', { mandatory: false }),
        rating('low', 'How clean and well kept is the banking hall?', { weight: 0.5 }),
      ],
    },
    {
      title: 'Systems and records',
      questions: [
        yesNo('critical', 'Does every member of staff use only their own sign-in?'),
        yesNo('high', "Was each leaver's access removed by their last working day?"),
        yesNo('high', 'Are entries above the limit authorised by a second person?'),
        yesNo('medium', 'Are unattended screens locked?'),
        yesNo('medium', 'Is the network cabinet locked and its key controlled?'),
        number('low', 'Temperature in the equipment room (°C)', { mandatory: false, reading: '21.5' }),
        yesNo('high', 'Are suspense accounts reconciled, with no item older than 30 days?'),
        yesNo('high', 'Are undelivered cards and PIN mailers held by different people?'),
        yesNo('medium', 'Does the stock of blank cheque books agree with the register?'),
        yesNo('low', 'Is confidential waste placed in locked bins?'),
      ],
    },
    {
      title: 'Service and staff',
      questions: [
        yesNo('low', 'Are current interest rates and charges on display?'),
        yesNo('low', 'Is the complaints procedure on display?'),
        yesNo('medium', "Were last quarter's complaints answered on time?"),
        number('low', 'Longest wait observed at the counter (minutes)', { mandatory: false, reading: '7' }),
        yesNo('medium', 'Can a wheelchair user reach a counter unaided?'),
        rating('low', 'How courteous and clear are staff with customers?'),
        yesNo('medium', "Have all staff completed this year's compliance training?"),
        yesNo('medium', 'Have staff in sensitive roles taken their mandatory leave?'),
        yesNo('high', 'Are the findings of the previous audit closed?', { weight: 1.5 }),
        text('low', 'Summary of the closing meeting', {
          reading: 'Findings were discussed with the branch manager, who agreed the actions and dates.',
        }),
      ],
    },
  ],
};
