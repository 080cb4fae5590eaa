import { replaceEqualDeep } from '@tanstack/react-query';
import { memo, type FunctionComponent } from 'react';

/** Like `memo`, for props that are worked out afresh at each render and mostly come out the same. */
export function memoByValue<Props extends object>(
  component: FunctionComponent<Props>
) {
  return memo(
    component,
    (before, after) => replaceEqualDeep(before, after) === before
  );
}
