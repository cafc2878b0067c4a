import type { AppServices } from '@/services/app-services';
import type { Database } from '@/services/database/tables';

/** The host's services together with the opened database. */
export type ServiceContext = AppServices & { db: Database };

/** Identifies what an editor saves: a record to update, or a profile to add a record to. */
export type RecordTarget = { profileId: string; recordId?: string };
