/** A browser reads a picked file where it lies, and a download is the user's own. */
export function clearTemporaryFiles(): void {}
