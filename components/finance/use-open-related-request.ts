import { StackActions, useNavigation } from '@react-navigation/native';

import { oversees } from '@/domain/organization/member';
import { owns } from '@/domain/requests/permissions';
import type { SubmittedRequest } from '@/domain/requests/request';
import { useMember } from '@/lib/stores/session';

/**
 * Returns a function that opens another request of `request`'s submitter, or undefined if the
 * member is only a reviewer of `request` and so may be unable to read the other.
 */
export function useOpenRelatedRequest(
  request: SubmittedRequest,
): ((requestId: string) => void) | undefined {
  const navigation = useNavigation();
  const member = useMember();
  if (!oversees(member) && !owns(member, request)) return undefined;
  return (requestId) => navigation.dispatch(StackActions.push('Request', { requestId }));
}
