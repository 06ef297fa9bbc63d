import { ListRow, RowGroup, Sheet } from '../components/ui';
import { openModal } from '../stores/modalStore';
import { accents } from '../theme';

function ActionsModal({ title, actions, onClose }) {
  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {actions.filter(Boolean).map((action) => (
          <ListRow
            key={action.label}
            icon={action.icon}
            color={action.isDestructive ? accents.red : action.color}
            title={action.label}
            titleColor={action.isDestructive ? 'danger' : 'text'}
            subtitle={action.description}
            trailing={null}
            disabled={action.disabled}
            onPress={() => onClose(action.onPress())}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

/**
 * Shows an overflow menu. Falsy entries of `actions` are skipped.
 * @param {{ title: string, actions: { icon: string, label: string, onPress: Function, color?: string,
 *   description?: string, isDestructive?: boolean, disabled?: boolean }[] }} props
 * @returns {Promise<unknown>} The result of the chosen action's `onPress`.
 */
export function showActions(props) {
  return openModal(ActionsModal, props);
}
