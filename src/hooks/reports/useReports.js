import { useMutation } from '@tanstack/react-query';
import * as reportsApi from '../../api/reports';
import { usePagedQuery } from '../usePagedQuery';

const meta = { invalidates: ['moderation'] };
// The reason sheet shows errors inline.
const reasonMeta = { ...meta, isSilent: true };

export function useCreateReport() {
  return useMutation({ mutationFn: reportsApi.createReport });
}

export function useReports() {
  return usePagedQuery({ queryKey: ['moderation', 'reports'], fetchPage: reportsApi.listReports });
}

export function useDismissReport() {
  return useMutation({ mutationFn: reportsApi.dismissReport, meta });
}

export function useRemoveReportedContent() {
  return useMutation({ mutationFn: reportsApi.removeReportedContent, meta: reasonMeta });
}

export function useSuspensions() {
  return usePagedQuery({
    queryKey: ['moderation', 'suspensions'],
    fetchPage: reportsApi.listSuspensions,
  });
}

export function useSuspendMember() {
  return useMutation({ mutationFn: reportsApi.suspendMember, meta: reasonMeta });
}

export function useRestoreMember() {
  return useMutation({ mutationFn: reportsApi.restoreMember, meta });
}

export function useModerationActions() {
  return usePagedQuery({
    queryKey: ['moderation', 'actions'],
    fetchPage: reportsApi.listModerationActions,
  });
}
