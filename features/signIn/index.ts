export { ignoreSignInReturn } from './ignoreSignInReturn';
export { SignInScreen } from './SignInScreen';
