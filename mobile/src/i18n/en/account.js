export default {
  signIn: {
    email: 'Email',
    sendCode: 'Send code',
    code: 'Code',
    submit: 'Sign in',
  },
};
