import { type ReactNode, useDeferredValue } from 'react';

/** For what lies out of sight when a screen opens. It follows the first frame. */
export const BelowFold = (props: { when?: boolean; children: ReactNode }) =>
  useDeferredValue(true, props.when === false) && props.children;
