import { config } from './config.js';
import { createEmailSender } from './senders/emailSender.js';
import { startServer } from './server.js';

await startServer({
  senders: { email: createEmailSender({ smtpUrl: config.smtpUrl, from: config.mailFrom }) },
});
