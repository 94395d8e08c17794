import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useRef } from 'react';
import { Platform } from 'react-native';

// FlashList would otherwise follow the first visible row, hiding a new row above it.
const SCROLL_ANCHORING = { disabled: true };

/**
 * A screen's FlashList. On web a covered screen has no layout, so its rows would measure 0 and all
 * of them would be rendered. The list is unmounted meanwhile, and returns at its scroll offset.
 */
export default function ScreenList(listProps) {
  const listRef = useRef(null);
  const offsetRef = useRef(0);
  if (!useIsFocused() && Platform.OS === 'web') return null;

  function restoreOffset() {
    if (offsetRef.current > 0) listRef.current?.scrollToOffset({ offset: offsetRef.current });
  }

  return (
    <FlashList
      ref={listRef}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      onScroll={({ nativeEvent }) => (offsetRef.current = nativeEvent.contentOffset.y)}
      onLoad={restoreOffset}
      {...listProps}
    />
  );
}
