import { useTranslation } from 'react-i18next';
import { confirmAction } from '../../modals/ConfirmModal';
import { Button, Column, Notice, Row } from '../ui';

/** Says that a form's draft is saved, and offers to discard it. `draft` is its `useFormDraft()`. */
export function DraftNotice({ draft }) {
  const { t } = useTranslation();

  async function confirmDiscard() {
    const isConfirmed = await confirmAction({
      title: t('media:draft.discardTitle'),
      message: t('cannotUndo'),
      confirmLabel: t('form.discard'),
    });
    if (isConfirmed) {
      draft.clearDraft();
    }
  }

  if (!draft.hasDraft) {
    return null;
  }
  return (
    <Row>
      <Column fill>
        <Notice icon="checkmark-circle-outline" text={t('media:draft.saved')} />
      </Column>
      <Button variant="link" label={t('media:draft.discard')} onPress={confirmDiscard} />
    </Row>
  );
}
