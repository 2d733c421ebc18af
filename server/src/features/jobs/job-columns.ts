import { getTableColumns } from 'drizzle-orm';
import { createNewestFirstKeyset } from '../../core/pagination';
import { jobs } from '../../db/schema';

const { creationHash, rankKey, vesselTypeKey, updatedAt, ...publicColumns } = getTableColumns(jobs);

export const JOB_COLUMNS = publicColumns;
export const JOB_KEYSET = createNewestFirstKeyset('jobs', jobs.postedAt, jobs.id);
