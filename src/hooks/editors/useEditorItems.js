import { useMutation, useQuery } from '@tanstack/react-query';
import * as editorsApi from '../../api/editors';
import { usePagedQuery } from '../usePagedQuery';

// Each editor's `resource` is also the first element of the keys of its public queries.
function getMeta(resource) {
  return { invalidates: [resource, 'home', 'favorites'] };
}

export function useEditorItems(resource, q) {
  return usePagedQuery({
    queryKey: [resource, 'editor'],
    fetchPage: (params) => editorsApi.listEditorItems(resource, params),
    params: { q },
  });
}

/** A form starts from a fresh copy, so the item is not kept after its editor closes. */
export function useEditorItem(resource, itemId) {
  return useQuery({
    queryKey: ['editorItem', resource, itemId],
    queryFn: () => editorsApi.getEditorItem(resource, itemId),
    gcTime: 0,
  });
}

export function useSaveEditorItem(resource, itemId) {
  return useMutation({
    mutationFn: (fields) => editorsApi.saveEditorItem(resource, itemId, fields),
    meta: getMeta(resource),
  });
}

export function useDeleteEditorItem(resource) {
  return useMutation({
    mutationFn: (itemId) => editorsApi.deleteEditorItem(resource, itemId),
    meta: getMeta(resource),
  });
}
