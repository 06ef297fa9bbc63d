import { insertUser } from '../../src/models/userModel.js';
import { addToNow } from '../../src/utils/turkeyTime.js';
import { getSampleEmail } from './support.js';

const USERS = [
  { login: 'member', displayName: 'Anna Keller', phone: '+905320001101' },
  { login: 'owner', displayName: 'Selin Yıldız', role: 'business', phone: '+905320001102' },
  { login: 'taxi', displayName: 'Murat Demir', role: 'business', phone: '+905320001103' },
  { login: 'moderator', displayName: 'Ece Karaca', role: 'moderator' },
  { login: 'kemal', displayName: 'Kemal Aydın', role: 'business', city: 'antalya' },
  { login: 'deniz', displayName: 'Deniz Aksoy' },
  { login: 'maria', displayName: 'Maria Orlova', city: 'antalya', language: 'ru' },
  { login: 'james', displayName: 'James Whitfield' },
  { login: 'elif', displayName: 'Elif Şahin', language: 'tr' },
  { login: 'omar', displayName: 'Omar Haddad' },
  { login: 'sofia', displayName: 'Sofia Marin', city: 'izmir' },
  { login: 'lukas', displayName: 'Lukas Brandt', city: 'mugla' },
];

export async function createSamples(transaction) {
  for (const { login, ...fields } of USERS) {
    await insertUser(transaction, {
      email: getSampleEmail(login),
      createdAt: addToNow(-8, 'month'),
      ...fields,
    });
  }
}
