import type { CommandInput } from '@/domain/commands';
import * as rules from '@/domain/requests/payout';
import { owns } from '@/domain/requests/permissions';

import type { Call } from '../caller';
import { holdersOf } from '../organization/directory';
import { changeSeenRequest } from './change-request';

export function pay(input: CommandInput<'pay'>, call: Call): Promise<void> {
  return changeSeenRequest(call, input, async (request, step, tx) => {
    const finance = owns(step.actor, request)
      ? await holdersOf(request.orgId, 'finance', 2, tx)
      : [];
    return rules.pay(request, input.payment, finance, step);
  });
}
