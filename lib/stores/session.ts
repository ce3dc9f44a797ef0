import AsyncStorage from '@react-native-async-storage/async-storage';
import { useState } from 'react';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Member } from '@/domain/organization/member';
import type { Organization } from '@/domain/organization/organization';

/** Who is using the app. Undefined is "not known yet"; null is "known to be none". */
export interface Session {
  user?: { uid: string; email: string } | null;
  orgId?: string | null;
  member?: Member | null;
  organization?: Organization | null;
}

/** Saved on the device, so that the app opens at once, and offline. */
export const useSession = create<Session>()(
  persist((): Session => ({}), {
    name: 'session',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export type Phase =
  'starting' | 'signedOut' | 'loading' | 'noOrganization' | 'deactivated' | 'member';

export function phaseOf({ user, orgId, member, organization }: Session): Phase {
  if (user === undefined) return 'starting';
  if (user === null) return 'signedOut';
  if (orgId === null || member?.leftAt) return 'noOrganization';
  if (member?.active === false) return 'deactivated';
  return member && organization ? 'member' : 'loading';
}

/** For screens that only members reach. */
export function useMember(): Member {
  return useLastKnown(useSession(({ member }) => member));
}

export function useOrganization(): Organization {
  return useLastKnown(useSession(({ organization }) => organization));
}

// An open dialog draws once more after a sign-out, before it learns that its screen is gone.
function useLastKnown<Value>(value: Value | null | undefined): Value {
  const [first] = useState(value);
  const known = value ?? first;
  if (!known) throw new Error('This screen is only for members');
  return known;
}
