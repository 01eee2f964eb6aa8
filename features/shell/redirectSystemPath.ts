import { isOpenedFile } from '../../services/platform/openedFiles';
import { receiveFile } from '../openFile';
import { ignoreSignInReturn } from '../signIn';

/** Decides what the router makes of an address from the system. With null it stays where it is. */
export function redirectSystemPath(link: { path: string; initial: boolean }): string | null {
  if (!isOpenedFile(link.path)) return ignoreSignInReturn(link);
  receiveFile(link.path);
  return link.initial ? '/' : null;
}
