import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

interface ProgressBarProps {
  readonly label: string;
  /** The current step, counted from 1. */
  readonly step: number;
  readonly stepCount: number;
  readonly className?: string;
}

export function ProgressBar({ label, step, stepCount, className }: ProgressBarProps): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={stepCount}
      aria-valuenow={step}
      className={clsx('flex-row gap-1', className)}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          className={clsx('h-1 flex-1 rounded-full', index < step ? 'bg-primary' : 'bg-track')}
        />
      ))}
    </View>
  );
}
