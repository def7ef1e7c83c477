import * as limits from '@/engine/configuration-limits';
import openApi from '@/server/openapi.json';

const { FilterRule, ProjectConfiguration, Style, View, Widget } = openApi.components.schemas;
const { fontSize, lineLimit } = Style.properties;

test("equals the limits in the API's schema", () => {
  expect(limits).toMatchObject({
    MAX_NAME_LENGTH: Widget.properties.name.maxLength,
    MAX_VIEW_NAME_LENGTH: View.properties.name.maxLength,
    MAX_TEXT_LENGTH: FilterRule.properties.value.anyOf[0].maxLength,
    MAX_WIDGET_COUNT: ProjectConfiguration.properties.widgets.maxItems,
    MAX_VIEW_COUNT: Widget.properties.views.maxItems,
    MAX_RULE_COUNT: View.properties.filters.maxItems,
    FONT_SIZE_RANGE: { min: fontSize.minimum, max: fontSize.maximum },
    LINE_LIMIT_RANGE: { min: lineLimit.minimum, max: lineLimit.maximum },
  });
});
