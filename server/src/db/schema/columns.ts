import { sql } from 'drizzle-orm';
import { customType } from 'drizzle-orm/pg-core';

/** An ISO 8601 string with millisecond precision, so a value survives a round trip through JSON. */
export const isoTimestamp = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

export const NOW = sql`date_trunc('milliseconds', now())`;
