export { ignoreSignInReturn as redirectSystemPath } from '../features/signIn';
