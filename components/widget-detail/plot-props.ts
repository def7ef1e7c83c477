import type { ChartPoint } from '@/engine/pipeline/pipeline-result';
import { blendColors } from '@/engine/scene/colors';

const UNSELECTED_OPACITY = 0.3;

export interface PlotProps {
  /** At least one point, with formatted labels. */
  readonly points: readonly ChartPoint[];
  readonly selectedIndex: number | null;
  readonly onSelect: (index: number | null) => void;
  readonly width: number;
  readonly locale: string;
}

/** Fades the colour of the bar or slice at `index` while another one is selected. */
export function dimUnselected(
  color: string,
  background: string,
  index: number,
  selectedIndex: number | null,
): string {
  const isDimmed = selectedIndex !== null && selectedIndex !== index;
  return isDimmed ? blendColors(color, background, UNSELECTED_OPACITY) : color;
}
