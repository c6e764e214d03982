import { randomUUID } from 'node:crypto';
import { createNotFoundError } from '@waypost/domain/errors';
import type { CreateSiteRequest, EditSiteRequest, Site } from '@waypost/domain/site';
import { DEFAULT_TASK_FIELDS } from '@waypost/domain/task';
import type { UserContext } from '../../context';
import { saveAddresses } from '../geocoding/saved-addresses.queries';
import { listSitesByIds, lockSite, upsertSite } from './sites.queries';

export async function getSite(context: UserContext, siteId: string): Promise<Site> {
  const [site] = await listSitesByIds(context, [siteId]);
  if (!site) throw createNotFoundError('Site', siteId);
  return site;
}

export async function createSite(
  transaction: UserContext,
  { clientId, ...fields }: CreateSiteRequest,
): Promise<Site> {
  const site: Site = {
    clientPhone: null,
    checkInRadiusM: DEFAULT_TASK_FIELDS.checkInRadiusM,
    accessNotes: '',
    ...fields,
    id: randomUUID(),
    companyId: transaction.company.id,
    archivedAt: null,
  };
  await upsertSite(transaction, site);
  await saveAddresses(transaction, [site]);
  return site;
}

async function updateSite(transaction: UserContext, siteId: string, changes: Partial<Site>): Promise<Site> {
  const previousSite = await lockSite(transaction, siteId);
  if (!previousSite) throw createNotFoundError('Site', siteId);
  const site = { ...previousSite, ...changes };
  await upsertSite(transaction, site);
  return site;
}

/** Existing tasks and series keep the details that they were given. */
export async function editSite(
  transaction: UserContext,
  siteId: string,
  { clientId, ...fields }: EditSiteRequest,
): Promise<Site> {
  const site = await updateSite(transaction, siteId, fields);
  await saveAddresses(transaction, [site]);
  return site;
}

export function archiveSite(transaction: UserContext, siteId: string): Promise<Site> {
  return updateSite(transaction, siteId, { archivedAt: transaction.now });
}
