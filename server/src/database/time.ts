import { sql } from 'kysely';

/** Deadlines follow the database's clock, the one clock that all instances share. */
export const NOW = sql<string>`now()`;

export const minutesFromNow = (minutes: number) => sql<string>`now() + make_interval(mins => ${minutes})`;
