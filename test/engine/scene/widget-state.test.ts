import {
  getActiveView,
  INITIAL_WIDGET_STATE,
  reduceWidgetState,
} from '@/engine/scene/widget-state';
import { createView, createWidget } from '@/test/factories/configuration';

const FLIPPED_STATE = { activeViewId: 'first', pageIndex: 4, isFlipped: true };

test('selecting another view starts at the front of its first page', () => {
  const state = reduceWidgetState(FLIPPED_STATE, { type: 'selectView', viewId: 'second' });

  expect(state).toEqual({ activeViewId: 'second', pageIndex: 0, isFlipped: false });
});

test('selecting the active view keeps its page', () => {
  expect(reduceWidgetState(FLIPPED_STATE, { type: 'selectView', viewId: 'first' })).toBe(
    FLIPPED_STATE,
  );
});

test('selecting a page shows its front', () => {
  const state = reduceWidgetState(FLIPPED_STATE, { type: 'selectPage', pageIndex: 5 });

  expect(state).toMatchObject({ pageIndex: 5, isFlipped: false });
});

test.each([true, false])('flipping inverts isFlipped %s', (isFlipped) => {
  const state = reduceWidgetState({ ...INITIAL_WIDGET_STATE, isFlipped }, { type: 'flip' });

  expect(state.isFlipped).toBe(!isFlipped);
});

test('a refresh keeps the current card', () => {
  expect(reduceWidgetState(FLIPPED_STATE, { type: 'refresh' })).toBe(FLIPPED_STATE);
});

test('the first view is active when the selected one was deleted', () => {
  const widget = createWidget({ views: [createView(), createView()] });

  expect(getActiveView(widget, FLIPPED_STATE)).toBe(widget.views[0]);
});
