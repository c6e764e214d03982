import { MAX_NAME_LENGTH, MAX_PHONE_LENGTH, MAX_TEXT_LENGTH } from '@waypost/domain/limits';
import { siteFieldsSchema, type Site, type SiteFields } from '@waypost/domain/site';
import { DEFAULT_TASK_FIELDS } from '@waypost/domain/task';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { AddressField } from '../../../components/inputs/address/AddressField';
import type { PinnedAddress } from '../../../components/inputs/address/AddressSheet';
import { RadiusField } from '../../../components/inputs/RadiusField';
import { Button, ControlledTextField, ErrorText, Sheet, useOverlay } from '../../../components/ui';
import { pickChangedValues } from '../../../forms/changed-values';
import { findRadiusError, getDrawnRadiusM } from '../../../forms/radius-input';
import { createResolver } from '../../../forms/resolvers';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useClientId } from '../../../hooks/use-client-id';
import { useSaveSiteMutation } from '../../../store/sites-api';

interface SiteInputs {
  clientName: string;
  location: PinnedAddress | null;
  clientPhone: string;
  accessNotes: string;
  checkInRadiusM: number | null;
}

const EMPTY_INPUTS: SiteInputs = {
  clientName: '',
  location: null,
  clientPhone: '',
  accessNotes: '',
  checkInRadiusM: DEFAULT_TASK_FIELDS.checkInRadiusM,
};

function convertToSiteInputs({
  clientName,
  address,
  lat,
  lng,
  clientPhone,
  accessNotes,
  checkInRadiusM,
}: Site): SiteInputs {
  return {
    clientName,
    location: { address, lat, lng },
    clientPhone: clientPhone ?? '',
    accessNotes,
    checkInRadiusM,
  };
}

function convertToSiteFields({ location, clientPhone, ...inputs }: SiteInputs): SiteFields {
  return siteFieldsSchema.parse({ ...inputs, ...location, clientPhone: clientPhone.trim() || null });
}

const resolveSiteInputs = createResolver<SiteInputs>(({ clientName, location, checkInRadiusM }) => ({
  clientName: !siteFieldsSchema.shape.clientName.safeParse(clientName).success && "Enter the client's name",
  location: location === null && 'Choose an address',
  checkInRadiusM: findRadiusError(checkInRadiusM),
}));

interface SiteSheetProps {
  /** The site to edit. Without it, the sheet creates one from `initialInputs`. */
  site?: Site;
  initialInputs?: Partial<SiteInputs>;
  onSaved?: (site: Site) => void;
  onClose: () => void;
}

export function SiteSheet({ site, initialInputs, onSaved, onClose }: SiteSheetProps): ReactNode {
  // Changes are measured against the site as it was shown, so that a refetch cannot make old inputs look new.
  const [initialSite] = useState(site);
  const { control, formState, handleSubmit } = useForm({
    defaultValues: initialSite ? convertToSiteInputs(initialSite) : { ...EMPTY_INPUTS, ...initialInputs },
    resolver: resolveSiteInputs,
  });
  const location = useController({ control, name: 'location' });
  const radius = useController({ control, name: 'checkInRadiusM' });

  const { showToast } = useOverlay();
  const addClientId = useClientId();
  const [sendSite] = useSaveSiteMutation();
  const saving = useAsyncAction(
    handleSubmit(async (inputs) => {
      const fields = convertToSiteFields(inputs);
      const request = initialSite
        ? { ...pickChangedValues(initialSite, fields), siteId: initialSite.id }
        : fields;
      const response = await sendSite(addClientId(request)).unwrap();
      onClose();
      onSaved?.(response.site);
      showToast('Site saved');
    }),
  );

  return (
    <Sheet
      title={site ? 'Edit site' : 'New site'}
      subtitle={site ? "Existing tasks and schedules don't change" : 'Fills in a new task with one tap'}
      hasUnsavedInput={formState.isDirty}
      footer={
        <>
          <ErrorText message={saving.errorMessage && `Not saved. ${saving.errorMessage}`} />
          <Button label="Save site" isLoading={saving.isRunning} onPress={saving.run} />
        </>
      }
      onClose={onClose}
    >
      <ControlledTextField
        control={control}
        name="clientName"
        label="Client"
        placeholder="Person or company"
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
      />
      <AddressField
        value={location.field.value}
        radiusM={getDrawnRadiusM(radius.field.value)}
        error={location.fieldState.error?.message}
        onChange={location.field.onChange}
      />
      <ControlledTextField
        control={control}
        name="clientPhone"
        label="Phone"
        inputMode="tel"
        maxLength={MAX_PHONE_LENGTH}
      />
      <ControlledTextField
        control={control}
        name="accessNotes"
        label="Access notes"
        placeholder="Entrance, parking, who to ask for"
        hint="Added to the comments of each new task here."
        multiline
        maxLength={MAX_TEXT_LENGTH}
      />
      <RadiusField
        value={radius.field.value}
        error={radius.fieldState.error?.message}
        onChange={radius.field.onChange}
      />
    </Sheet>
  );
}
