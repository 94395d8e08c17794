import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useLayoutEffect, useRef } from 'react';
import { Platform, View } from 'react-native';

// FlashList would otherwise follow the first visible row, hiding a new row above it.
const SCROLL_ANCHORING = { disabled: true };

/** On web a layout event can follow its row's removal, and FlashList throws for a missing index. */
function ListCell({ index, onLayout, ...viewProps }) {
  const onLayoutRef = useRef(null);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = null;
    };
  }, [onLayout]);
  return <View {...viewProps} onLayout={(event) => onLayoutRef.current?.(event)} />;
}

/**
 * A screen's FlashList. On web a covered screen has no layout, so its rows would measure 0 and all
 * of them would be rendered. The list is unmounted meanwhile, and returns at its scroll offset.
 */
export default function ScreenList(listProps) {
  const listRef = useRef(null);
  const offsetRef = useRef(0);
  if (!useIsFocused() && Platform.OS === 'web') return null;

  function saveOffset({ nativeEvent }) {
    // The web's delayed last scroll event can follow the unmount, and then reports 0.
    if (listRef.current) offsetRef.current = nativeEvent.contentOffset.y;
  }

  function restoreOffset() {
    if (offsetRef.current > 0) listRef.current?.scrollToOffset({ offset: offsetRef.current });
  }

  return (
    <FlashList
      ref={listRef}
      CellRendererComponent={Platform.select({ web: ListCell })}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      onScroll={saveOffset}
      onLoad={restoreOffset}
      {...listProps}
    />
  );
}
