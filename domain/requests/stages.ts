import type { Month } from '../days';
import { appliesTo, type Stage, type StageRule } from '../organization/workflow';
import type { SubmittedRequest } from './request';

export interface RequestStage extends Stage {
  /** The amount that this stage approved, once it has. */
  approvedMinor: number | null;
  approvedByName: string | null;
}

/** The time from entering a stage to a reviewer's decision. */
export interface StageDuration {
  stageName: string;
  /** The UTC month of the decision. */
  month: Month;
  seconds: number;
}

type Staged = Pick<SubmittedRequest, 'stages' | 'stageIndex' | 'amountMinor'>;

// It names nobody, so it falls to the admins. Nothing is ever approved unseen.
const ADMIN_REVIEW: StageRule = {
  name: 'Admin review',
  approverMode: 'members',
  approverIds: [],
  minAmountMinor: null,
};

/** Copies `rules` for a new request. `stageIndex` is the first that applies to `amountMinor`. */
export function startStages(rules: StageRule[], amountMinor: number): Staged {
  const firstIndex = rules.findIndex((rule) => appliesTo(rule, amountMinor));
  const stages = (firstIndex === -1 ? [ADMIN_REVIEW, ...rules] : rules).map((rule, index) => ({
    ...rule,
    index,
    approvedMinor: null,
    approvedByName: null,
  }));
  return { stages, stageIndex: Math.max(firstIndex, 0), amountMinor };
}

export function currentStage({ stages, stageIndex }: Staged): RequestStage {
  const stage = stages[stageIndex];
  if (!stage) throw new RangeError(`No stage at index ${stageIndex}`);
  return stage;
}

/** Returns `stages` with `update` merged into the stage at `stageIndex`. */
export function updateCurrentStage(
  { stages, stageIndex }: Staged,
  update: Partial<RequestStage>,
): RequestStage[] {
  return stages.map((stage) => (stage.index === stageIndex ? { ...stage, ...update } : stage));
}

export function stagesAhead({ stages, stageIndex, amountMinor }: Staged): RequestStage[] {
  return stages.slice(stageIndex + 1).filter((stage) => appliesTo(stage, amountMinor));
}

/** "Stage 2 of 3" as people count it: from 1, and without the skipped ones. */
export function stageProgress(request: Staged): { position: number; total: number } {
  const passed = request.stages
    .slice(0, request.stageIndex)
    .filter(({ approvedMinor }) => approvedMinor !== null);
  const position = passed.length + 1;
  return { position, total: position + stagesAhead(request).length };
}

/**
 * The most that a resubmit may ask for. Stages only go forward, so the amount must stay within
 * what each earlier stage approved, and below the minimum of each that was skipped.
 */
export function amountCeiling({ stages, stageIndex }: Staged): number {
  return Math.min(
    ...stages
      .slice(0, stageIndex)
      .map(({ approvedMinor, minAmountMinor }) => approvedMinor ?? (minAmountMinor ?? 0) - 1),
  );
}
