import { Accelerometer, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';
import { computeHeading, type HeadingReading, type Vector } from '@/lib/compass/heading';

const UPDATE_INTERVAL_MS = 100;

export interface HeadingSensor {
  /** Returns the function that unsubscribes. Without the sensors, `listener` is never called. */
  subscribe: (listener: (reading: HeadingReading) => void) => () => void;
}

export const deviceHeadingSensor: HeadingSensor = {
  subscribe(listener) {
    const platform = Platform.OS === 'ios' ? 'ios' : 'android';
    let acceleration: Vector | undefined;
    Accelerometer.setUpdateInterval(UPDATE_INTERVAL_MS);
    Magnetometer.setUpdateInterval(UPDATE_INTERVAL_MS);
    const subscriptions = [
      Accelerometer.addListener((measurement) => {
        acceleration = measurement;
      }),
      Magnetometer.addListener((magneticField) => {
        if (acceleration) listener(computeHeading({ acceleration, magneticField }, platform));
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
