import type { ViewRules } from '@/engine/pipeline/pipeline-result';
import { isSameColumnName } from '@/engine/table/columns';

/** Moves every use of the column `from`, in any letter case, to the column `to`. */
export function replaceColumn<Rules extends ViewRules>(
  view: Rules,
  from: string,
  to: string,
): Rules {
  const replaceName = (name: string): string => (isSameColumnName(name, from) ? to : name);

  function replaceInRule<Rule extends { column: string }>(rule: Rule): Rule {
    return { ...rule, column: replaceName(rule.column) };
  }

  const { group, recurrence } = view;
  return {
    ...view,
    mappings: view.mappings.map(replaceInRule),
    filters: view.filters.map(replaceInRule),
    sorts: view.sorts.map(replaceInRule),
    formats: view.formats.map(replaceInRule),
    group: group && replaceInRule(group),
    recurrence: recurrence && {
      ...recurrence,
      dateColumn: replaceName(recurrence.dateColumn),
      intervalColumn: recurrence.intervalColumn && replaceName(recurrence.intervalColumn),
    },
  };
}
