/** "unsupported": encrypted, or compressed by another method than Deflate. */
export class ZipError extends Error {
  constructor(
    readonly code: 'notZip' | 'incomplete' | 'unsupported' | 'damaged',
    /** The entry at fault. */
    readonly path?: string,
  ) {
    super(`The archive cannot be read: ${code}`);
  }
}
