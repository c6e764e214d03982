import { skipToken } from '@reduxjs/toolkit/query';
import type { Site } from '@waypost/domain/site';
import type { ReactNode } from 'react';
import { useController, useWatch, type UseFormReturn } from 'react-hook-form';
import { AddressField } from '../../../components/inputs/address/AddressField';
import type { PinnedAddress } from '../../../components/inputs/address/AddressSheet';
import { getDrawnRadiusM } from '../../../forms/radius-input';
import { useGetSiteQuery } from '../../../store/sites-api';
import { applySite, removeSite } from './site-inputs';
import type { TaskInputs } from './task-inputs';

export function LocationField({ form }: { form: UseFormReturn<TaskInputs> }): ReactNode {
  const { control } = form;
  const { field, fieldState } = useController({ control, name: 'location' });
  const [radiusM, siteId] = useWatch({ control, name: ['checkInRadiusM', 'siteId'] });
  const { currentData: currentSite } = useGetSiteQuery(siteId ?? skipToken);

  function changeLocation(location: PinnedAddress): void {
    if (location.address !== field.value?.address) removeSite(form, currentSite);
    field.onChange(location);
  }

  function selectSite(site: Site): void {
    removeSite(form, currentSite);
    applySite(form, site);
  }

  return (
    <AddressField
      value={field.value}
      radiusM={getDrawnRadiusM(radiusM)}
      error={fieldState.error?.message}
      onChange={changeLocation}
      onSelectSite={selectSite}
    />
  );
}
