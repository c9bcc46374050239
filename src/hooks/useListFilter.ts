import { listFilterChanged } from '../store/listFilters/listFiltersSlice';
import { useAppDispatch, useAppSelector } from './useStore';

/** Like `useState`, for a search text or a filter choice that must survive a rotation. */
export function useListFilter<Value extends string = string>(
  filterKey: string,
  defaultValue: NoInfer<Value>,
): [Value, (value: Value) => void] {
  const dispatch = useAppDispatch();
  const storedValue = useAppSelector(state => state.listFilters[filterKey]) as Value | undefined;
  return [storedValue ?? defaultValue, value => dispatch(listFilterChanged({ filterKey, value }))];
}
