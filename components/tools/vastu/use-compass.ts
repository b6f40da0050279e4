import { useEffect, useState } from 'react';
import { smoothHeading, type HeadingReading } from '@/lib/compass/heading';
import { useServices } from '@/lib/services/services';

/** A phone without the sensors sends nothing, and so does one whose sensors have failed. */
const FIRST_READING_TIMEOUT_MS = 2000;

export type CompassState =
  | { status: 'starting' | 'unavailable' }
  /** `angle` is the smoothed heading, not wrapped to [0, 360); null while there is no direction. */
  | { status: 'active'; angle: number | null; needsCalibration: boolean };

function applyReading(
  state: CompassState,
  { heading, needsCalibration }: HeadingReading,
): CompassState {
  const previousAngle = state.status === 'active' ? state.angle : null;
  const angle =
    heading === null || previousAngle === null ? heading : smoothHeading(previousAngle, heading);
  return { status: 'active', angle, needsCalibration };
}

export function useCompass(): CompassState {
  const { headingSensor } = useServices();
  const [state, setState] = useState<CompassState>({ status: 'starting' });

  useEffect(() => {
    const timer = setTimeout(() => setState({ status: 'unavailable' }), FIRST_READING_TIMEOUT_MS);
    const unsubscribe = headingSensor.subscribe((reading) => {
      clearTimeout(timer);
      setState((previousState) => applyReading(previousState, reading));
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [headingSensor]);

  return state;
}
