import { useState, type ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { Button, Column } from '../../../components/ui';
import { SiteSheet } from '../sites/SiteSheet';
import { applySite } from './site-inputs';
import type { TaskInputs } from './task-inputs';

/** Shown once there is an address that is not a saved site. */
export function SaveSiteButton({ form }: { form: UseFormReturn<TaskInputs> }): ReactNode {
  const [location, siteId] = useWatch({ control: form.control, name: ['location', 'siteId'] });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!location || siteId) return null;

  const { clientName, clientPhone, checkInRadiusM } = form.getValues();
  return (
    <Column gap="none">
      <Button
        isCompact
        variant="secondary"
        icon="bookmark-outline"
        label="Save as a site"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <SiteSheet
          initialInputs={{ location, clientName, clientPhone, checkInRadiusM }}
          onSaved={(site) => applySite(form, site)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Column>
  );
}
