import type { ChartPoint } from '@/engine/pipeline/pipeline-result';

/** The opacity of the other bars or slices while one is selected. */
export const UNSELECTED_OPACITY = 0.3;

export interface PlotProps {
  /** At least one point, with formatted labels. */
  readonly points: readonly ChartPoint[];
  readonly selectedIndex: number | null;
  readonly onSelect: (index: number | null) => void;
  readonly width: number;
  readonly locale: string;
}
