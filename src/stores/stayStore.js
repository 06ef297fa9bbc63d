import { createMemberStore } from './persistedStore';

/** The trips of the 90/180-day calculator, latest first. They never leave the device. */
export const useStayStore = createMemberStore('stays', (set) => ({
  stays: [],
  /** Adds `stay`, replacing `previousStay` if that is given. */
  saveStay: (stay, previousStay) =>
    set(({ stays }) => ({
      stays: [...stays.filter((item) => item !== previousStay), stay].sort((first, second) =>
        second.entryDate.localeCompare(first.entryDate),
      ),
    })),
  removeStay: (stay) => set(({ stays }) => ({ stays: stays.filter((item) => item !== stay) })),
}));
