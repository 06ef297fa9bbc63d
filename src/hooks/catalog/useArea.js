import { pickArea } from '../../modals/CityPickerModal';
import { usePreferencesStore } from '../../stores/preferencesStore';

/** Returns the chosen province, district or region. */
export function useArea() {
  return usePreferencesStore((state) => state.area);
}

/** Opens the city picker and stores the choice. */
export async function changeArea() {
  const area = await pickArea();
  if (area) {
    usePreferencesStore.getState().setArea(area);
  }
}
