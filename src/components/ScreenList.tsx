import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type FlashListProps } from '@shopify/flash-list';
import { type ReactElement, type RefObject, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { GUTTER } from '../theme/metrics';
import { Text } from './Text';
import { useBottomInsets } from './useBottomInsets';

interface ListItem {
  /** A view is recycled only for an item of the same type. */
  type: string;
  key: string;
}

// The newest item is the first. Holding the scroll position would hide it above the viewport.
const POSITION_OPTIONS = { disabled: true };

interface ScreenListProps<Item> extends FlashListProps<Item> {
  listRef?: RefObject<FlashListRef<Item> | null>;
}

/** A virtualized list that fills a screen with a floating bar. */
export function ScreenList<Item extends ListItem>({
  listRef: givenRef,
  ...props
}: ScreenListProps<Item>): ReactElement {
  const { floatingBarInset } = useBottomInsets();
  const ownRef = useRef<FlashListRef<Item>>(null);
  const listRef = givenRef ?? ownRef;
  useScrollToTop(listRef);
  return (
    <FlashList
      ref={listRef}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      maintainVisibleContentPosition={POSITION_OPTIONS}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onEndReachedThreshold={2}
      contentContainerStyle={{ paddingBottom: floatingBarInset }}
      {...props}
    />
  );
}

interface ListHeadingProps {
  title: string;
}

export function ListHeading({ title }: ListHeadingProps): ReactElement {
  return (
    <Text role="heading" variant="captionStrong" color="textMuted" style={styles.heading}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: GUTTER + 4, paddingTop: 10, paddingBottom: 8 },
});
