import { useState, type ReactNode } from 'react';
import { AddressSheet, type PinnedAddress } from '../../../../components/inputs/address/AddressSheet';
import { Column, Field, IconButton, Row, SelectField } from '../../../../components/ui';

const LABEL = 'Start point';

interface StartPointFieldProps {
  value: PinnedAddress | null;
  isToday: boolean;
  onChange: (value: PinnedAddress | null) => void;
}

function describeRouteStarts(hasStartPoint: boolean, isToday: boolean): string {
  if (!hasStartPoint)
    return "Without one, a route starts at the employee's recent position, or at its first stop.";
  return isToday ? 'For employees without a recent position.' : 'Every route starts here.';
}

export function StartPointField({ value, isToday, onChange }: StartPointFieldProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Field label={LABEL} hint={describeRouteStarts(value !== null, isToday)}>
        <Row>
          <Column flex>
            <SelectField
              isLabelHidden
              label={LABEL}
              icon="flag-outline"
              valueText={value?.address}
              placeholder="Depot or office (optional)"
              hasChevron={false}
              onPress={() => setIsOpen(true)}
            />
          </Column>
          {value && <IconButton icon="close" label="Remove the start point" onPress={() => onChange(null)} />}
        </Row>
      </Field>
      {isOpen && (
        <AddressSheet
          value={value}
          onChange={onChange}
          onSelectSite={({ address, lat, lng }) => onChange({ address, lat, lng })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
