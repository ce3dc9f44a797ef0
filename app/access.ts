import type { Member } from '@/domain/organization/member';
import { type Phase, phaseOf, useSession } from '@/lib/stores/session';

// Conditions for a screen's `if`. Which screens exist follows from who is signed in, so nothing
// ever has to navigate on a sign-in, a sign-out or a change of role.

export function inPhase(...phases: Phase[]): () => boolean {
  return function useInPhase(): boolean {
    return useSession((session) => phases.includes(phaseOf(session)));
  };
}

export function asMember(permitted: (member: Member) => boolean): () => boolean {
  return function useAsMember(): boolean {
    return useSession(
      (session) => phaseOf(session) === 'member' && !!session.member && permitted(session.member),
    );
  };
}
