import { createMemberStore } from '../stores/persistedStore';
import { getMember } from '../stores/sessionStore';

/**
 * @typedef {{ values: object, attachments: object[] }} Draft `attachments` are a form's files. A
 *   stored local file also has the `fileName` of the draft's own copy.
 */

const useDraftStore = createMemberStore('drafts', () => ({}));

let lastOperation = Promise.resolve();

/** Runs operations in order, so that a slow file copy cannot overwrite a later change. */
function enqueueOperation(operation) {
  lastOperation = lastOperation.then(operation, operation);
  return lastOperation;
}

function listStoredAttachments(name) {
  return useDraftStore.getState()[name]?.attachments ?? [];
}

async function replaceDraft(files, name, draft) {
  const previousAttachments = listStoredAttachments(name);
  useDraftStore.setState({ [name]: draft });
  const usedFileNames = listStoredAttachments(name).map(({ fileName }) => fileName);
  for (const { fileName } of previousAttachments) {
    if (fileName && !usedFileNames.includes(fileName)) {
      await files.deleteDraftFile(fileName);
    }
  }
}

async function storeAttachment(files, name, attachment) {
  if (attachment.id || attachment.fileName) {
    return attachment;
  }
  const storedAttachment = listStoredAttachments(name).find(({ uri }) => uri === attachment.uri);
  return storedAttachment ?? { ...attachment, fileName: await files.copyDraftFile(attachment.uri) };
}

async function restoreAttachment(files, attachment) {
  return attachment.fileName
    ? { ...attachment, uri: await files.getDraftFileUri(attachment.fileName) }
    : attachment;
}

/**
 * @param {object} files The device adapter.
 * @param {Draft} draft
 */
export function saveDraft(files, name, draft) {
  return enqueueOperation(async () => {
    const attachments = await Promise.all(
      draft.attachments.map((attachment) => storeAttachment(files, name, attachment)),
    );
    // The session can end while the files are copied.
    await (getMember()
      ? replaceDraft(files, name, { ...draft, attachments })
      : files.clearDraftFiles());
  });
}

/** @returns {Promise<Draft | undefined>} */
export function loadDraft(files, name) {
  return enqueueOperation(async () => {
    const draft = useDraftStore.getState()[name];
    const attachments = await Promise.all(
      listStoredAttachments(name).map((attachment) => restoreAttachment(files, attachment)),
    );
    return draft && { ...draft, attachments };
  });
}

export function deleteDraft(files, name) {
  return enqueueOperation(() => replaceDraft(files, name, undefined));
}
