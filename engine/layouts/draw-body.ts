import type { Layout } from '@/engine/configuration';
import { drawCalendar } from '@/engine/layouts/calendar';
import { drawCard } from '@/engine/layouts/card';
import { drawChart } from '@/engine/layouts/chart';
import { drawFlipCard } from '@/engine/layouts/flip-card';
import { drawFlow } from '@/engine/layouts/flow';
import { drawForm } from '@/engine/layouts/form';
import { drawGauge } from '@/engine/layouts/gauge';
import { drawGrid } from '@/engine/layouts/grid';
import { drawKanban } from '@/engine/layouts/kanban';
import { drawBodyMessage, type LayoutContext, type LayoutOutput } from '@/engine/layouts/layout';
import { drawList } from '@/engine/layouts/list';
import { drawPhoto } from '@/engine/layouts/photo';
import { drawQrCode } from '@/engine/layouts/qr-code';
import { drawTable } from '@/engine/layouts/table';
import { getEditorLink } from '@/engine/links';
import type { PipelineResult } from '@/engine/pipeline/pipeline-result';
import { fillLabel } from '@/engine/scene/labels';
import { describeMessage, type Message } from '@/engine/scene/message';
import { createTapTarget } from '@/engine/scene/shapes';
import { getSlots, type Slot } from '@/engine/slots';

type BodyContext = Omit<LayoutContext, 'result'> & { readonly result: PipelineResult | null };

const LAYOUTS: Record<Layout, (context: LayoutContext) => LayoutOutput> = {
  grid: drawGrid,
  list: drawList,
  card: drawCard,
  flipCard: drawFlipCard,
  chart: drawChart,
  flow: drawFlow,
  table: drawTable,
  form: drawForm,
  kanban: drawKanban,
  gauge: drawGauge,
  calendar: drawCalendar,
  photo: drawPhoto,
  qrCode: drawQrCode,
};

/** Returns what the user must change in the editor before the view can be drawn. */
function findConfigurationProblem({ view, result, labels }: LayoutContext): Message | null {
  const { missingColumn, noDates, mixedCurrencies, unmapped, noTarget } = labels.messages;
  if (result.missingFilterColumn !== null) {
    const title = fillLabel(missingColumn.title, { column: result.missingFilterColumn });
    return { icon: 'warning', title, hint: missingColumn.hint };
  }
  if (result.datelessColumn !== null) {
    const title = fillLabel(noDates.title, { column: result.datelessColumn });
    return { icon: 'warning', title, hint: noDates.hint };
  }
  if (result.mixedCurrencies) {
    const { column, currencies } = result.mixedCurrencies;
    const title = fillLabel(mixedCurrencies.title, { column, currencies: currencies.join(', ') });
    return { icon: 'warning', title, hint: mixedCurrencies.hint };
  }
  // A chart of counts reads no y column.
  const isNeeded = ({ name, isRequired }: Slot): boolean =>
    isRequired && !(name === 'y' && view.aggregation?.function === 'count');
  if (getSlots(view).some((slot) => isNeeded(slot) && !result.slots[slot.name])) {
    return { icon: 'sliders', ...unmapped };
  }
  if (view.layout === 'gauge' && !result.slots.max && view.gaugeMax === null) {
    return { icon: 'sliders', ...noTarget };
  }
  return null;
}

/** Draws the view's layout, or the message that explains why there is nothing to draw. */
export function drawBody({ result, ...rest }: BodyContext): LayoutOutput {
  const { view, labels, frame, reference } = rest;
  if (!result) {
    return drawBodyMessage(rest, { icon: 'download', ...labels.messages.noData });
  }
  const context = { ...rest, result };
  const problem = findConfigurationProblem(context);
  if (problem) {
    const { nodes, summary } = drawBodyMessage(context, problem);
    const url = getEditorLink(reference, view.id);
    const tapTarget = createTapTarget(frame, { type: 'openLink', url }, describeMessage(problem));
    return { nodes: [...nodes, tapTarget], summary };
  }
  // A total of no rows and an empty calendar are still worth showing.
  if (result.filteredRowCount === 0 && !result.totals && view.layout !== 'calendar') {
    return drawBodyMessage(context, { icon: 'allDone', ...labels.messages.noRows });
  }
  return { ...LAYOUTS[view.layout](context), hasPossibleTotal: result.possibleTotalRowCount > 0 };
}
