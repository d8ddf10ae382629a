import { compareStructural, computed } from 'mobx';

/**
 * Inside an observer, depends on the result of `derive` and not on what it reads. Every fix changes
 * the position and the viewport, but seldom what a control shows of them.
 */
export function observeDerived<Value>(derive: () => Value): Value {
  return computed(derive, { equals: compareStructural }).get();
}
