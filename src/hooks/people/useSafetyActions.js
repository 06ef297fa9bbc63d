import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { blockProfile } from '../../api/meet';
import { blockMember } from '../../api/people';
import { showSuccessToast } from '../../services/toast';
import { useReportAction } from '../useReportAction';
import { useConfirmedAction } from '../useConfirmedAction';
import { BLOCK_RESOURCES } from './usePeople';

/** Returns the Report and Block menu entries for `person`, who is a member or a Meet profile. */
export function useSafetyActions(person, { isMeetProfile = false, onBlocked } = {}) {
  const { t } = useTranslation('people');
  const block = useMutation({
    mutationFn: isMeetProfile ? blockProfile : blockMember,
    onSuccess() {
      showSuccessToast(t('block.done'));
      onBlocked?.();
    },
    meta: { invalidates: BLOCK_RESOURCES },
  });

  return [
    useReportAction({ targetType: isMeetProfile ? 'meetProfile' : 'member', targetId: person.id }),
    useConfirmedAction({
      icon: 'ban',
      label: t('block.action'),
      title: t('block.title', { name: person.displayName }),
      message: t('block.message'),
      onConfirm: () => block.mutate(person.id),
    }),
  ];
}
