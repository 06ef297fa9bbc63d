import { insertUser } from '../../src/models/userModel.js';
import { getSampleEmail } from './support.js';

const DISPLAY_NAMES = {
  emre: 'Emre Koç',
  zeynep: 'Zeynep Arslan',
  amara: 'Amara Okafor',
  finn: 'Finn Gallagher',
  samuel: 'Samuel Mensah',
  ingrid: 'Ingrid Nyberg',
};

// A user must be committed before a sample can upload photos for it.
export async function createSamples(transaction) {
  for (const [login, displayName] of Object.entries(DISPLAY_NAMES)) {
    await insertUser(transaction, { displayName, email: getSampleEmail(login) });
  }
}
