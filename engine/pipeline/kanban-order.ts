import type { Group } from '@/engine/pipeline/group-rows';
import { foldAccents } from '@/engine/table/fold-text';
import type { Column } from '@/engine/table/table';

const FIRST_STAGE =
  /^(?:backlog|to[ -]?do|not started|new|open|planned|por hacer|pendiente|sin empezar|a faire|pas commence|da fare|non iniziato)$/;
const LAST_STAGE =
  /^(?:done|completed?|finished|closed|hech[oa]|completad[oa]|terminad[oa]|terminee?|fait|fatto|completat[oa])$/;

function getStageRank(group: Group): number {
  const label = foldAccents(group.label);
  if (group.value === false || FIRST_STAGE.test(label)) {
    return 0;
  }
  return group.value === true || LAST_STAGE.test(label) ? 2 : 1;
}

/**
 * Orders a board by the source's select options, else from not started to done. Order of appearance
 * alone would put Done first, since the oldest rows are usually finished.
 */
export function orderKanbanGroups(groups: readonly Group[], column: Column): Group[] {
  const options = column.options ?? [];

  function getRank(group: Group): number {
    if (group.value === null) {
      return Number.MAX_SAFE_INTEGER;
    }
    const optionIndex = options.indexOf(group.label);
    return optionIndex >= 0 ? optionIndex : options.length + getStageRank(group);
  }

  return groups
    .map((group) => ({ group, rank: getRank(group) }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ group }) => group);
}
