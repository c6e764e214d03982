import type { MapComponents } from '../../services/map-components';
import { useServices } from '../../services/services-context';

/** False in a build without a Google Maps key. */
export function useHasMap(): boolean {
  return useServices().mapComponents !== null;
}

export function useMapComponents(): MapComponents {
  const { mapComponents } = useServices();
  if (!mapComponents) throw new Error('mapComponents is null: check useHasMap before rendering a map');
  return mapComponents;
}
