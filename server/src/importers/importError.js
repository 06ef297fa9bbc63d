/** A problem with an import's file or options. Its message is for the operator. */
export class ImportError extends Error {}
