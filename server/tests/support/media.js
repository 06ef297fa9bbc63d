import fs from 'node:fs';
import { config } from '../../src/config.js';
import { guestApi } from './api.js';

export function uploadFile(member, content, fileName = 'photo.jpg') {
  return member.api.post('/media').attach('file', content, fileName);
}

export function downloadFile(url) {
  return guestApi.get(new URL(url).pathname);
}

export function listStoredFiles() {
  if (!fs.existsSync(config.mediaDirectory)) {
    return [];
  }
  const entries = fs.readdirSync(config.mediaDirectory, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
}
