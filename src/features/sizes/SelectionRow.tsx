import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import {
  type LayoutRectangle,
  type ScrollView,
  type StyleProp,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { HorizontalScroll } from '@/components/HorizontalScroll';

interface SelectionRowProps<Item> {
  /** Names the group for screen readers. */
  label: string;
  items: readonly Item[];
  getKey: (item: Item) => string;
  selectedKey: string | undefined;
  renderItem: (item: Item) => ReactNode;
  itemStyle?: StyleProp<ViewStyle>;
}

/** A sideways row of radio items that keeps the selected one centred. */
export function SelectionRow<Item>({
  label,
  items,
  getKey,
  selectedKey,
  renderItem,
  itemStyle,
}: SelectionRowProps<Item>) {
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const layoutsRef = useRef(new Map<string | undefined, LayoutRectangle>());

  const centerSelection = (animated: boolean) => {
    const layout = layoutsRef.current.get(selectedKey);
    if (!layout) return;
    scrollRef.current?.scrollTo({
      x: Math.max(layout.x - (width - layout.width) / 2, 0),
      animated,
    });
  };
  const handleSelectionChange = useEffectEvent(() => centerSelection(!isMotionReduced));
  useEffect(() => handleSelectionChange(), [selectedKey]);

  return (
    <HorizontalScroll
      ref={scrollRef}
      role="radiogroup"
      aria-label={label}
      onContentSizeChange={() => centerSelection(false)}
    >
      {items.map((item) => (
        <View
          key={getKey(item)}
          style={itemStyle}
          onLayout={({ nativeEvent }) => {
            layoutsRef.current.set(getKey(item), nativeEvent.layout);
            if (getKey(item) === selectedKey) centerSelection(false);
          }}
        >
          {renderItem(item)}
        </View>
      ))}
    </HorizontalScroll>
  );
}
