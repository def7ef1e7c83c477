import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Tabs } from '@/components/ui/tabs';
import type { AppWidgetData } from '@/hooks/use-widget-data';

/** Requires at least two views. */
export function ViewTabs({ data }: { readonly data: AppWidgetData }): ReactElement {
  const { widget, view, onAction } = data;
  const windowWidth = useWindowDimensions().width;
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const [contentWidth, setContentWidth] = useState(windowWidth);
  const activeIndex = widget.views.findIndex(({ id }) => id === view.id);
  const scrollOffset = ((contentWidth - windowWidth) * activeIndex) / (widget.views.length - 1);

  // A link or the widget's own tabs can select a tab that is outside the window.
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: scrollOffset, animated: !isMotionReduced });
  }, [isMotionReduced, scrollOffset]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={(width) => setContentWidth(width)}
      contentContainerClassName="grow"
    >
      <View className="grow">
        <Tabs
          options={widget.views.map(({ id, name }) => ({ value: id, label: name }))}
          value={view.id}
          onChange={(viewId) => onAction({ type: 'selectView', viewId })}
        />
      </View>
    </ScrollView>
  );
}
