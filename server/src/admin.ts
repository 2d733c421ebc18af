import type { Company } from '@berthbook/domain/schemas/company';
import { idField } from '@berthbook/domain/schemas/fields';
import { pino } from 'pino';
import { createTaskQueue } from './adapters/queue/task-queue';
import { createMailQueue } from './core/mail-queue';
import { createDatabase, migrateDatabase } from './db/database';
import { listCompanies, setCompanyStatus, type ApprovalServices } from './features/companies/approval';
import { parseDatabaseUrl } from './settings';

const USAGE = `Usage: npm run admin -- <command>

  list-companies        List every company with its id, status and admins
  approve-company <id>  Approve a new or suspended company, and mail its admins
  suspend-company <id>  Disable a company's join code, invitations, jobs and access to seafarers`;

type Command = (services: ApprovalServices) => Promise<void>;

function reportFailure(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

function createStatusCommand(id: string, status: Company['status']): Command {
  return async (services) => {
    const company = idField.safeParse(id).success && (await setCompanyStatus(services, id, status));
    if (company) console.log(`${JSON.stringify(company.name)} is ${status}.`);
    else reportFailure(`No company has the id ${id}. list-companies prints the ids.`);
  };
}

function parseCommand([name, id, ...extraArguments]: string[]): Command | undefined {
  if (extraArguments.length > 0) return undefined;
  if (name === 'list-companies' && !id)
    return async ({ database }) => console.table(await listCompanies(database));
  if (name === 'approve-company' && id) return createStatusCommand(id, 'approved');
  if (name === 'suspend-company' && id) return createStatusCommand(id, 'suspended');
  return undefined;
}

/** Mail is only enqueued here. A running server sends it. */
async function runCommand(command: Command): Promise<void> {
  const databaseUrl = parseDatabaseUrl(process.env);
  const logger = pino({ level: 'warn' });
  const database = createDatabase(databaseUrl, logger);
  const taskQueue = createTaskQueue(databaseUrl, logger);
  try {
    await migrateDatabase(database);
    await taskQueue.start();
    await createMailQueue(taskQueue);
    await command({ database, taskQueue });
  } finally {
    await Promise.all([taskQueue.stop(), database.$client.end()]);
  }
}

const command = parseCommand(process.argv.slice(2));
if (command) await runCommand(command);
else reportFailure(USAGE);
