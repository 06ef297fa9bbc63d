import axios from 'axios';
import { apiUrl } from './apiUrl';

/** Returns what the dev server's fake senders sent, from index `offset` on. */
export async function fetchSentMessages(offset) {
  const response = await axios.get(`${apiUrl}/dev/messages`, { params: { offset } });
  return response.data;
}
