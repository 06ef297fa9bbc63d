import { Keyboard } from 'react-native';
import { create } from 'zustand';

export const useModalStore = create(() => ({ modals: [] }));

let nextModalId = 1;

/**
 * Shows `Component` above the current screen. It receives `props` and `onClose(result)`.
 * Modals are plain overlays, since iOS drops a native modal that opens while another closes.
 * @returns {Promise<unknown>} The result, or undefined if the user dismissed the modal.
 */
export function openModal(Component, props) {
  Keyboard.dismiss();
  const id = nextModalId++;
  return new Promise((resolve) => {
    function onClose(result) {
      useModalStore.setState(({ modals }) => ({
        modals: modals.filter((modal) => modal.id !== id),
      }));
      resolve(result);
    }
    useModalStore.setState(({ modals }) => ({
      modals: [...modals, { id, Component, props, onClose }],
    }));
  });
}

/** Closes every modal as if the user had dismissed it. */
export function dismissModals() {
  useModalStore.getState().modals.forEach(({ onClose }) => onClose());
}
