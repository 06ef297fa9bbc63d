import { useCallback, useEffect, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Chip } from './Chip';
import { CHIP_GAP, CHIP_ROW_PADDING, ChipRow } from './ChipRow';

/** Returns the distance from the start of the row to the centre of the chip at `index`. */
function getChipCenter(widths, index) {
  const start = widths
    .slice(0, index)
    .reduce((total, width) => total + width + CHIP_GAP, CHIP_ROW_PADDING);
  return start + widths[index] / 2;
}

/**
 * A single-choice ChipRow that scrolls the selected chip into view.
 * Each of `options` is a `value` with the props of its Chip.
 */
export function ChipTabs({ options, value, onChange }) {
  const rowRef = useRef(null);
  const { width: windowWidth } = useWindowDimensions();
  const [widthsByValue, setWidthsByValue] = useState({});
  const selectedCenter = getChipCenter(
    options.map((option) => widthsByValue[option.value] ?? 0),
    Math.max(
      options.findIndex((option) => option.value === value),
      0,
    ),
  );

  const scrollToSelection = useCallback(() => {
    rowRef.current.scrollTo({ x: Math.max(0, selectedCenter - windowWidth / 2) });
  }, [selectedCenter, windowWidth]);
  useEffect(scrollToSelection, [scrollToSelection]);

  function storeWidth(optionValue, { width }) {
    setWidthsByValue((widths) => ({ ...widths, [optionValue]: width }));
  }

  return (
    <ChipRow ref={rowRef} onContentSizeChange={scrollToSelection}>
      {options.map(({ value: optionValue, ...chipProps }) => (
        <Chip
          key={String(optionValue)}
          {...chipProps}
          isSelected={optionValue === value}
          onPress={() => onChange(optionValue)}
          onLayout={(event) => storeWidth(optionValue, event.nativeEvent.layout)}
        />
      ))}
    </ChipRow>
  );
}
