import { idSchema } from '@/domain/ids';

import { auditOrganization } from './src/audit/audit-organization';

const EXIT = { agrees: 0, differs: 1, failed: 2 };

async function audit(argument = ''): Promise<number> {
  const orgId = idSchema.safeParse(argument.trim()).data;
  if (!orgId) throw new Error('Usage: npm run audit -- ORG_ID');

  const { requestCount, differences } = await auditOrganization(orgId);
  for (const { subject, what, found, expected } of differences) {
    console.log(
      `${subject}: ${what}: found ${JSON.stringify(found)}, expected ${JSON.stringify(expected)}`,
    );
  }
  console.log(`Requests checked: ${requestCount}. Differences: ${differences.length}.`);
  return differences.length === 0 ? EXIT.agrees : EXIT.differs;
}

audit(process.argv[2]).then(
  (code) => {
    process.exitCode = code;
  },
  (error: Error) => {
    console.error(error.message);
    process.exitCode = EXIT.failed;
  },
);
