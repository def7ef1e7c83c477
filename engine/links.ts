import type { WidgetReference } from '@/engine/configuration';

export const LINK_PREFIX = 'pinrow://';
export const SOURCES_LINK = `${LINK_PREFIX}sources`;

const INVITE_CODE_PATTERN = /^[\w-]{22}$/;
const INVITE_LINK_PATTERN = new RegExp(getInviteLink('([\\w-]+)'), 'i');

export function getProjectLink(projectId: string): string {
  return `${LINK_PREFIX}projects/${projectId}`;
}

export function getInviteLink(code: string): string {
  return `${LINK_PREFIX}join/${code}`;
}

export function isInviteCode(text: string): boolean {
  return INVITE_CODE_PATTERN.test(text);
}

/** Returns the code of the invite link in `text`, which can be a whole pasted message. */
export function findInviteCode(text: string): string | null {
  const code = INVITE_LINK_PATTERN.exec(text)?.[1];
  return code !== undefined && isInviteCode(code) ? code : null;
}

export function getViewLink(widget: WidgetReference, viewId: string): string {
  return `${getProjectLink(widget.projectId)}/widgets/${widget.widgetId}?viewId=${viewId}`;
}

export function getEditorLink(widget: WidgetReference, viewId: string): string {
  return `${getProjectLink(widget.projectId)}/widgets/${widget.widgetId}/edit?viewId=${viewId}`;
}

/** The link carries ids, not the cell's text, so a link from elsewhere cannot choose the speech. */
export function getSpeechLink(
  widget: WidgetReference,
  cell: { viewId: string; rowId: string; slot: string },
): string {
  const rowId = encodeURIComponent(cell.rowId);
  const slot = encodeURIComponent(cell.slot);
  return `${getViewLink(widget, cell.viewId)}&speakRowId=${rowId}&speakSlot=${slot}`;
}
