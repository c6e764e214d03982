import type { Point } from '@waypost/domain/geo';
import type { ReactNode } from 'react';
import { addOpacity, useTheme } from '../ui';
import { useMapComponents } from './use-map-components';

export function RadiusCircle({ center, radiusM }: { center: Point; radiusM: number }): ReactNode {
  const { Circle } = useMapComponents();
  const { accent } = useTheme().colors;
  return (
    <Circle
      center={center}
      radiusM={radiusM}
      strokeColor={accent}
      strokeWidth={1.5}
      fillColor={addOpacity(accent)}
    />
  );
}

export function RouteLine({ points, color }: { points: Point[]; color: string }): ReactNode {
  const { Polyline } = useMapComponents();
  return points.length < 2 ? null : <Polyline points={points} strokeColor={color} strokeWidth={4} />;
}
