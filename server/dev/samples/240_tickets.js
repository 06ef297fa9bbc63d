import {
  insertTicket,
  insertTicketMessage,
  setTicketStatus,
} from '../../src/models/ticketModel.js';
import { createSamplePhoto, findSampleUser } from './support.js';

/** The texts of a ticket alternate between its member and a moderator. */
const TICKETS = [
  {
    login: 'member',
    subject: 'Changing my phone number',
    status: 'closed',
    texts: [
      'I have a Turkish SIM now. Can I sign in with the new number?',
      'Yes. Open your profile, choose the phone number and confirm the new one with a code.',
    ],
  },
  {
    login: 'member',
    subject: 'Wrong pin for a pharmacy',
    status: 'answered',
    image: 'pharmacy',
    texts: [
      'The pin of Lale Eczanesi is one street away from its entrance.',
      'Thank you, Anna. We checked with the owner and moved the pin.',
    ],
  },
  {
    login: 'james',
    subject: 'Can you list our concert?',
    status: 'open',
    texts: ['Our choir sings in Moda next month and entry is free. What details do you need?'],
  },
  {
    login: 'omar',
    subject: 'Gas provider for my district',
    status: 'open',
    texts: ['I live in Bahçeşehir and Bills shows two gas companies. Which one is mine?'],
  },
];

export async function createSamples(transaction) {
  for (const { login, subject, status, image, texts } of TICKETS) {
    const { id: userId } = await findSampleUser(transaction, login);
    const ticketId = await insertTicket(transaction, { userId, subject });
    for (const [index, text] of texts.entries()) {
      await insertTicketMessage(transaction, {
        ticketId,
        text,
        senderRole: index % 2 === 0 ? 'member' : 'moderator',
        screenshotId:
          image && index === 0 ? await createSamplePhoto(transaction, userId, image) : null,
      });
    }
    await setTicketStatus(transaction, ticketId, status);
  }
}
