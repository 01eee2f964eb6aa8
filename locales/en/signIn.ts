export const signIn = {
  tagline: 'Your own tables, lists and charts. Offline too.',
  email: 'E-mail',
  sendCode: 'Send code',
  code: 'Code',
  codeSent: 'We sent a code to {{email}}.',
  submit: 'Sign in',
  otherAddress: 'Use another address',
  errors: {
    email: 'Enter an e-mail address, such as name@example.com.',
    code: 'Enter the six digits from the e-mail.',
    wrongCode: 'That code is wrong or has expired.',
    tooManyRequests: 'Too many tries. Wait a few minutes and try again.',
    unreachable: 'Cannot reach Rowlark. Check your connection and try again.',
  },
};
