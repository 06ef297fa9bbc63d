import { useEffect, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Chip } from './Chip';
import { ChipRow } from './ChipRow';

/**
 * A single-choice ChipRow that scrolls the selected chip into view.
 * Each of `options` is a `value` with the props of its Chip.
 */
export function ChipTabs({ options, value, onChange }) {
  const rowRef = useRef(null);
  const { width: windowWidth } = useWindowDimensions();
  const [centersByValue, setCentersByValue] = useState({});
  const selectedCenter = centersByValue[value] ?? 0;

  useEffect(() => {
    rowRef.current.scrollTo({ x: Math.max(0, selectedCenter - windowWidth / 2) });
  }, [selectedCenter, windowWidth]);

  function storeCenter(optionValue, { x, width }) {
    setCentersByValue((centers) => ({ ...centers, [optionValue]: x + width / 2 }));
  }

  return (
    <ChipRow ref={rowRef}>
      {options.map(({ value: optionValue, ...chipProps }) => (
        <Chip
          key={String(optionValue)}
          {...chipProps}
          isSelected={optionValue === value}
          onPress={() => onChange(optionValue)}
          onLayout={(event) => storeCenter(optionValue, event.nativeEvent.layout)}
        />
      ))}
    </ChipRow>
  );
}
