import type { View, Widget } from '@/engine/configuration';
import type { WidgetAction } from '@/engine/scene/scene';

/** What taps have changed on a widget. It is stored on the device, not in the project. */
export interface WidgetState {
  readonly activeViewId: string | null;
  readonly pageIndex: number;
  readonly isFlipped: boolean;
}

export const INITIAL_WIDGET_STATE: WidgetState = {
  activeViewId: null,
  pageIndex: 0,
  isFlipped: false,
};

/** Returns `state` itself for an action that does not concern it. */
export function reduceWidgetState(state: WidgetState, action: WidgetAction): WidgetState {
  switch (action.type) {
    case 'selectView':
      return action.viewId === state.activeViewId
        ? state
        : { ...INITIAL_WIDGET_STATE, activeViewId: action.viewId };
    case 'selectPage':
      return { ...state, pageIndex: action.pageIndex, isFlipped: false };
    case 'flip':
      return { ...state, isFlipped: !state.isFlipped };
    default:
      return state;
  }
}

/** Falls back to the first view when none was selected or the selected one was deleted. */
export function getActiveView(widget: Widget, state: WidgetState): View {
  return widget.views.find((view) => view.id === state.activeViewId) ?? widget.views[0];
}
