import { readdirSync, readFileSync } from 'node:fs';

import { getDocsFromServer } from 'firebase/firestore';

import { ROOT } from '@/dev/stack/local-stacks';
import { buildQuery, type ListSpec } from '@/lib/api/live';
import { isExemptField } from '@/test/indexes/index-file';

import { type ActorName, listPermittedActors, sortActors } from './support/actors';
import { createRequestFixture, type RequestFixture } from './support/requests';
import { QUERY_ROWS } from './table/queries';
import type { QueryRow } from './table/row';

// Running every query here also reports it to the index check in test/indexes.

type HookRow = Extract<QueryRow, { useQuery: unknown }>;
type AnyListSpec = ListSpec<Record<string, unknown>>;

const QUERY_CALL_PATTERN = /\b(useLiveList|useLivePage|buildQuery|fetch\w*Rows\w*|getDocs\w*)[<(]/;
/** These run queries that other modules define. */
const GENERIC_MODULES = ['api/live.ts', 'api/fetch-rows.ts'];

// The mocks record the query that a hook would listen to, so that no component has to render.
const mockSession: { member?: object } = {};
const mockUseList = jest.fn((_spec: AnyListSpec) => ({}));
jest.mock('@/lib/api/live', () => ({
  ...jest.requireActual('@/lib/api/live'),
  useLiveList: (spec: AnyListSpec) => mockUseList(spec),
  useLivePage: (spec: AnyListSpec) => mockUseList(spec),
  useFilteredPage: () => ({}),
}));
jest.mock('@/lib/stores/session', () => ({
  useMember: () => mockSession.member,
  useSession: Object.assign((select: (session: object) => unknown) => select(mockSession), {
    getState: () => mockSession,
  }),
}));
jest.mock('@/lib/api/commands', () => ({}));
jest.mock('@/lib/api/preferences', () => ({
  usePreferences: () => ({ activityReadAt: 0, isLoaded: true }),
}));
jest.mock('@/lib/hooks/use-now', () => ({ useNow: Date.now }));

let fixture: RequestFixture;
beforeAll(async () => {
  fixture = await createRequestFixture();
});

function captureListSpec(row: HookRow): AnyListSpec {
  mockSession.member = { id: fixture[row.allowed[0]].id, orgId: fixture.orgId, active: true };
  mockUseList.mockClear();
  row.useQuery(fixture);
  const spec = mockUseList.mock.lastCall?.[0];
  if (!spec) throw new Error('row.useQuery called neither useLiveList nor useLivePage');
  return spec;
}

function listQueryActors(row: QueryRow): Promise<ActorName[]> {
  if ('runQuery' in row) {
    return listPermittedActors(fixture, ({ firestore }) => row.runQuery(firestore, fixture));
  }
  const spec = captureListSpec(row);
  return listPermittedActors(fixture, ({ firestore }) =>
    getDocsFromServer(buildQuery(firestore, spec)),
  );
}

describe.each(Object.entries(QUERY_ROWS))('%s', (_modulePath, rows) => {
  test.each(Object.entries(rows))('access to "%s" matches its row', async (_description, row) => {
    expect(await listQueryActors(row)).toEqual(sortActors(row.allowed));
  });
});

test('every module in lib/ that runs a query has rows', () => {
  const modulePaths = readdirSync(`${ROOT}/lib`, { recursive: true, encoding: 'utf8' })
    .filter((path) => /(?<!\.test)\.tsx?$/.test(path) && !GENERIC_MODULES.includes(path))
    .filter((path) => QUERY_CALL_PATTERN.test(readFileSync(`${ROOT}/lib/${path}`, 'utf8')));

  expect(modulePaths).toContain('api/inbox.ts');
  expect(modulePaths.filter((path) => !QUERY_ROWS[path])).toEqual([]);
});

test('no hook filters or sorts by a field that is exempt from indexing', () => {
  const rows = Object.values(QUERY_ROWS).flatMap((moduleRows) => Object.values(moduleRows));
  const specs = rows.filter((row) => 'useQuery' in row).map(captureListSpec);

  const exemptFields = specs.flatMap(({ path, where = [], orderBy }) => {
    const fieldPaths = [...where, ...(orderBy ? [orderBy] : [])].map(([fieldPath]) => fieldPath);
    return fieldPaths.filter((fieldPath) => isExemptField(path.replace(/.*\//, ''), fieldPath));
  });
  expect(exemptFields).toEqual([]);
});
