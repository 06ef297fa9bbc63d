import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import * as chatApi from '../../api/chat';
import { usePagedQuery } from '../usePagedQuery';

export function useConversations() {
  return usePagedQuery({
    queryKey: ['conversations', 'list'],
    fetchPage: chatApi.listConversations,
  });
}

export function useConversation(conversationId) {
  return useQuery({
    queryKey: ['conversations', 'detail', conversationId],
    queryFn: () => chatApi.getConversation(conversationId),
  });
}

/** A mutation that shows the conversation for its variable, `{ kind, subjectId }`. */
export function useOpenConversation() {
  const navigation = useNavigation();
  return useMutation({
    mutationFn: chatApi.openConversation,
    onSuccess: ({ id }) => navigation.navigate('Chat', { conversationId: id }),
  });
}
