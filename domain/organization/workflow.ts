import * as z from 'zod';

import type { Instant } from '../days';
import { idSchema, unique } from '../ids';
import { amountProblems, checkAmount } from '../money';
import { because, refuseIfAny } from '../problems';
import type { RequestType } from '../requests/request';
import { requiredLine } from '../text';

export const MAX_STAGES = 5;
export const MAX_STAGE_APPROVERS = 30;

export const stageNameSchema = requiredLine(40);

export const stageRuleSchema = z
  .strictObject({
    name: stageNameSchema,
    approverMode: z.enum(['manager', 'members']),
    approverIds: z
      .array(idSchema)
      .overwrite(unique)
      .refine(
        (ids) => ids.length <= MAX_STAGE_APPROVERS,
        because('tooManyApprovers', { max: MAX_STAGE_APPROVERS }),
      ),
    minAmountMinor: z.int().nullable(),
  })
  .refine(({ approverMode, approverIds }) => approverMode === 'manager' || approverIds.length > 0, {
    ...because('approversMissing'),
    path: ['approverIds'],
  });
export type StageRule = z.infer<typeof stageRuleSchema>;

export const stageRulesSchema = z
  .array(stageRuleSchema)
  .refine(
    ({ length }) => length >= 1 && length <= MAX_STAGES,
    because('stageCount', { max: MAX_STAGES }),
  );

export interface Stage extends StageRule {
  index: number;
}

export interface Workflow {
  id: string;
  orgId: string;
  requestType: RequestType;
  stages: Stage[];
  version: number;
  updatedAt: Instant;
}

export function appliesTo({ minAmountMinor }: StageRule, amountMinor: number): boolean {
  return minAmountMinor === null || amountMinor >= minAmountMinor;
}

export function firstWorkflow(orgId: string, requestType: RequestType, now: Instant): Workflow {
  const stages: Stage[] = [
    { index: 0, name: 'Manager', approverMode: 'manager', approverIds: [], minAmountMinor: null },
  ];
  return { id: requestType, orgId, requestType, stages, version: 1, updatedAt: now };
}

export function nextWorkflow(
  current: Workflow,
  rules: StageRule[],
  currency: string,
  now: Instant,
): Workflow {
  refuseIfAny(
    rules.flatMap(({ minAmountMinor }, index) =>
      minAmountMinor === null
        ? []
        : amountProblems(
            checkAmount(minAmountMinor, currency),
            currency,
            `stages.${index}.minAmountMinor`,
          ),
    ),
  );
  const stages = rules.map((rule, index) => ({
    ...rule,
    index,
    approverIds: rule.approverMode === 'members' ? rule.approverIds : [],
  }));
  return { ...current, stages, version: current.version + 1, updatedAt: now };
}
