import { router, useLocalSearchParams } from 'expo-router';

/** A list filter held in the route's `name` parameter, so that a link can set it. The default is `values[0]`. */
export function useRouteFilter<Value extends string>(
  name: string,
  values: readonly [Value, ...Value[]],
): [Value, (value: Value) => void] {
  const parameter = useLocalSearchParams()[name];
  return [
    values.find((value) => value === parameter) ?? values[0],
    (value) => router.setParams({ [name]: value }),
  ];
}
