import {
  FlashList as BaseList,
  type FlashListProps,
  type FlashListRef
} from '@shopify/flash-list';
import type { Ref } from 'react';
import { View } from 'react-native';
import { cn } from '@/lib/cn';

const GUTTERS = { paddingHorizontal: 16, paddingBottom: 24 };

/** Fills a `scroll={false}` Screen or Sheet. It scrolls edge to edge, and its rows keep the gutters. */
export function FlashList<Item>({
  className,
  ...props
}: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }) {
  return (
    <View className={cn('-mx-4 flex-1', className)}>
      <BaseList
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={GUTTERS}
        // Otherwise a filtered list stays anchored to a row from before the filter.
        maintainVisibleContentPosition={{ disabled: true }}
        {...props}
      />
    </View>
  );
}
