import { useMutation } from '@tanstack/react-query';
import { createReport } from '../../api/reports';

export function useCreateReport() {
  return useMutation({ mutationFn: createReport });
}
