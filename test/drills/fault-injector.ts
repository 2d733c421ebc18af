import { renameSync, rmSync, writeFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { executeSql } from '../../server/test-support/execute-sql';
import type { ProductionServer } from '../support/production-server';
import type { ProxyHandler, ProxyRequest, ProxyResponse } from './faulty-proxy';
import { createRandomSource } from './seeded-random';

const FAULT_PERCENTAGE = 30;
/** About the duration of an upload request, so that a fault can hit any of its steps. */
const MAX_FAULT_DELAY_MS = 40;
const SYNC_PATH_PATTERN = /^\/api\/(documents|uploads)/;
const UPLOAD_TYPE_PATTERN = /^(multipart\/form-data|application\/offset\+octet-stream)/;
const LOGIN_PAGE = { status: 200, headers: { 'content-type': 'text/html' }, body: '<h1>Crew Wi-Fi</h1>' };

interface Fault {
  name: string;
  maxCount: number;
  requiresUpload?: boolean;
  /** `hasFired` is false when the fault had no effect on the request. */
  inject: (request: ProxyRequest) => Promise<{ response: ProxyResponse | null; hasFired: boolean }>;
}

interface FaultInjector {
  handleRequest: ProxyHandler;
  countsByFault: Map<string, number>;
  /** Resolves once a fault in progress has ended. */
  stop: () => Promise<void>;
}

function createFaults(server: ProductionServer): Fault[] {
  const drawInteger = createRandomSource('fault parameters');
  return [
    {
      name: 'connection cut',
      maxCount: 12,
      requiresUpload: true,
      async inject(request) {
        await request.forwardTruncated(drawInteger(request.byteCount));
        return { response: null, hasFired: true };
      },
    },
    {
      name: 'response lost',
      maxCount: 12,
      inject: async (request) => ({ response: null, hasFired: (await request.forward()).status < 300 }),
    },
    { name: 'log-in page', maxCount: 10, inject: async () => ({ response: LOGIN_PAGE, hasFired: true }) },
    {
      name: 'server killed',
      maxCount: 3,
      requiresUpload: true,
      async inject(request) {
        const [response] = await Promise.all([
          request.forward().catch(() => null),
          sleep(drawInteger(MAX_FAULT_DELAY_MS)).then(() => {
            // Restarting a server that has crashed would hide the crash.
            return server.getProcess().exitCode === null ? server.restart() : undefined;
          }),
        ]);
        return { response, hasFired: response === null };
      },
    },
    {
      name: 'database connections terminated',
      maxCount: 5,
      async inject(request) {
        const [response] = await Promise.all([
          request.forward(),
          executeSql(
            server.databaseUrl,
            `select pg_terminate_backend(pid) from pg_stat_activity
             where datname = current_database() and pid <> pg_backend_pid()`,
          ),
        ]);
        return { response, hasFired: response.status >= 500 };
      },
    },
    {
      name: 'storage write refused',
      maxCount: 6,
      requiresUpload: true,
      async inject(request) {
        // A regular file at the directory's path fails writes with ENOTDIR, even for root.
        const backupPath = `${server.storageDirectory}-backup`;
        renameSync(server.storageDirectory, backupPath);
        writeFileSync(server.storageDirectory, '');
        const response = await request.forward().finally(() => {
          rmSync(server.storageDirectory);
          renameSync(backupPath, server.storageDirectory);
        });
        return { response, hasFired: response.status >= 500 };
      },
    },
  ];
}

/** Injects one fault at a time into the outbox's requests, until each fault has fired `maxCount` times. */
export function createFaultInjector(server: ProductionServer): FaultInjector {
  const drawInteger = createRandomSource('fault selection');
  const faults = createFaults(server);
  const countsByFault = new Map(faults.map(({ name }) => [name, 0]));
  const getCount = ({ name }: Fault): number => countsByFault.get(name) ?? 0;
  let activeInjection: ReturnType<Fault['inject']> | undefined;
  let isStopped = false;

  function selectFault({ incoming, byteCount }: ProxyRequest): Fault | undefined {
    const isSyncRequest = incoming.method !== 'GET' && SYNC_PATH_PATTERN.test(incoming.url ?? '');
    if (!isSyncRequest || isStopped || activeInjection || drawInteger(100) >= FAULT_PERCENTAGE)
      return undefined;
    const isUpload = byteCount > 0 && UPLOAD_TYPE_PATTERN.test(incoming.headers['content-type'] ?? '');
    const candidates = faults.filter(
      (fault) => getCount(fault) < fault.maxCount && (isUpload || !fault.requiresUpload),
    );
    return candidates.length > 0 ? candidates[drawInteger(candidates.length)] : undefined;
  }

  return {
    countsByFault,

    async handleRequest(request) {
      const fault = selectFault(request);
      if (!fault) return request.forward();
      activeInjection = fault.inject(request).finally(() => (activeInjection = undefined));
      const { response, hasFired } = await activeInjection;
      if (hasFired) countsByFault.set(fault.name, getCount(fault) + 1);
      return response;
    },

    async stop() {
      isStopped = true;
      await Promise.allSettled([activeInjection]);
    },
  };
}
