import type { Site } from '@waypost/domain/site';
import type { UseFormReturn } from 'react-hook-form';
import type { TaskInputs } from './task-inputs';

const AS_TYPED = { shouldDirty: true, shouldValidate: true };

/** Fills in the site's details, and adds its access notes to the typed comments. */
export function applySite({ getValues, setValue }: UseFormReturn<TaskInputs>, site: Site): void {
  const { address, lat, lng, accessNotes } = site;
  setValue('siteId', site.id, AS_TYPED);
  setValue('location', { address, lat, lng, pinSource: 'site' }, AS_TYPED);
  setValue('clientName', site.clientName, AS_TYPED);
  setValue('clientPhone', site.clientPhone ?? '', AS_TYPED);
  setValue('checkInRadiusM', site.checkInRadiusM, AS_TYPED);
  const comments = getValues('comments');
  if (!comments.includes(accessNotes)) setValue('comments', `${comments}\n${accessNotes}`.trim(), AS_TYPED);
}

/** Takes the access notes out too, so that a door code does not travel to another address. */
export function removeSite({ getValues, setValue }: UseFormReturn<TaskInputs>, site: Site | undefined): void {
  setValue('siteId', null, AS_TYPED);
  if (site) setValue('comments', getValues('comments').replace(site.accessNotes, '').trim(), AS_TYPED);
}
