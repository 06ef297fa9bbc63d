import { useNavigation, useRoute } from '@react-navigation/native';

/**
 * Returns the props of a SegmentedControl whose value is the route's `segment` parameter, so that
 * a link can open a segment. The first of `values` is the default.
 */
export function useSegmentParam(values, getLabel) {
  const navigation = useNavigation();
  const segment = useRoute().params?.segment;
  return {
    options: values.map((value) => ({ value, label: getLabel(value) })),
    value: values.includes(segment) ? segment : values[0],
    onChange: (value) => navigation.setParams({ segment: value }),
  };
}
