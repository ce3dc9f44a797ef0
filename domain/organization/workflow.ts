import * as z from 'zod';

import type { Instant } from '../days';
import { idSchema, sameItems, unique } from '../ids';
import { amountProblems, checkAmount } from '../money';
import { because, refuseIfAny } from '../problems';
import type { RequestType } from '../requests/request';
import { requiredLine } from '../text';

export const MAX_STAGES = 5;
export const MAX_STAGE_APPROVERS = 30;

export const APPROVER_MODES = ['manager', 'members'] as const;

export const stageRuleSchema = z
  .strictObject({
    name: requiredLine(40),
    approverMode: z.enum(APPROVER_MODES),
    approverIds: z
      .array(idSchema)
      .overwrite(unique)
      .refine(
        (ids) => ids.length <= MAX_STAGE_APPROVERS,
        because('tooManyApprovers', { max: MAX_STAGE_APPROVERS }),
      ),
    minAmountMinor: z.int().nullable(),
  })
  .overwrite((rule) => (rule.approverMode === 'manager' ? { ...rule, approverIds: [] } : rule))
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

/** The amount below which every stage is skipped, or null if some stage always applies. */
export function uncoveredBelow(rules: StageRule[]): number | null {
  const lowest = Math.min(...rules.map(({ minAmountMinor }) => minAmountMinor ?? 0));
  return lowest > 1 ? lowest : null;
}

export function rulesOf({ stages }: Workflow): StageRule[] {
  return stages.map(({ index: _index, ...rule }) => rule);
}

export function sameRules(left: StageRule[], right: StageRule[]): boolean {
  return (
    left.length === right.length &&
    left.every((rule, index) => {
      const other = right[index];
      return (
        rule.name === other?.name &&
        rule.approverMode === other.approverMode &&
        rule.minAmountMinor === other.minAmountMinor &&
        sameItems(rule.approverIds, other.approverIds)
      );
    })
  );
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
  const stages = rules.map((rule, index) => ({ ...rule, index }));
  return { ...current, stages, version: current.version + 1, updatedAt: now };
}
