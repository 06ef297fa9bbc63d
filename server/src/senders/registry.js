/**
 * @typedef {object} Message
 * @property {string} to An e-mail address, an E.164 phone number or a push token.
 * @property {string} title
 * @property {string} body Plain text.
 * @property {string} [link] The app path that a push notification opens.
 *
 * @typedef {{ send(message: Message): Promise<void> }} Sender `send` rejects if delivery fails.
 * @typedef {{ email: Sender, sms?: Sender, push?: Sender }} Senders
 */

let senders = {};

/** @param {Senders} configuredSenders */
export function setSenders(configuredSenders) {
  senders = configuredSenders;
}

/** Returns the sender of `channel`, or undefined if the server has none. */
export function getSender(channel) {
  return senders[channel];
}

export function listSenderChannels() {
  return Object.keys(senders);
}
