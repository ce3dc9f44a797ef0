import type { Account } from './accounts/account';
import type { Preferences } from './accounts/preferences';
import type { ActivityEntry } from './activity/activity';
import type { Attachment } from './files/attachment';
import type { Invite } from './invites/invite';
import type { AdminLogEntry } from './organization/admin-log';
import type { Member } from './organization/member';
import type { Organization } from './organization/organization';
import type { Workflow } from './organization/workflow';
import type { LogEvent } from './requests/log';
import type { Payout } from './requests/payout';
import type { RequestType, StoredRequest } from './requests/request';
import type { TotalsShard } from './totals';

/** A collection's path, which carries the type of its documents to both Firestore SDKs. */
export type Path<Document> = string & { readonly holds?: Document };

const under = (orgId: string, rest: string): string => `organizations/${orgId}/${rest}`;

/** Every collection that a client may read. The server's own are named where they are used. */
export const paths = {
  users: (): Path<Account> => 'users',
  preferences: (): Path<Partial<Preferences>> => 'preferences',
  invites: (): Path<Invite> => 'invites',
  organizations: (): Path<Organization> => 'organizations',
  members: (orgId: string): Path<Member> => under(orgId, 'members'),
  activity: (orgId: string, memberId: string): Path<ActivityEntry> =>
    under(orgId, `members/${memberId}/activity`),
  workflows: (orgId: string): Path<Workflow> => under(orgId, 'workflows'),
  workflowVersions: (orgId: string, type: RequestType): Path<Workflow> =>
    under(orgId, `workflows/${type}/versions`),
  requests: <Kind extends StoredRequest = StoredRequest>(orgId: string): Path<Kind> =>
    under(orgId, 'requests'),
  logEvents: (orgId: string, requestId: string): Path<LogEvent> =>
    under(orgId, `requests/${requestId}/logEvents`),
  attachments: (orgId: string, requestId: string): Path<Attachment> =>
    under(orgId, `requests/${requestId}/attachments`),
  payouts: (orgId: string): Path<Payout> => under(orgId, 'payouts'),
  totals: (orgId: string): Path<TotalsShard> => under(orgId, 'totals'),
  adminLog: (orgId: string): Path<AdminLogEntry> => under(orgId, 'adminLog'),
};
