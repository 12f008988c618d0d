import type { PlannedAudit, Plan, World } from '../../support/world';

/** An audit in review. Its answers are given in order, and `more` runs before its sections are submitted. */
export async function submitted(
  world: World,
  plan: Plan,
  answers: (string | [string, object])[],
  more?: (audit: PlannedAudit) => Promise<unknown>,
) {
  const audit = await world.started(plan);
  for (const [index, given] of answers.entries()) {
    const [value, extra] = typeof given === 'string' ? [given] : given;
    await world.auditorA.answer(audit, audit.questions[index], value, extra);
  }
  await more?.(audit);
  for (const section of audit.template.sections) await world.auditorA.submit(audit, section);
  await world.auditorA.step(audit, 'submit');
  return audit;
}

export async function approved(...args: Parameters<typeof submitted>) {
  const audit = await submitted(...args);
  for (const step of ['review', 'approve']) await args[0].lead.step(audit, step);
  return audit;
}
