import { configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 30_000 });

// A real server answers when it likes, which is never inside act().
beforeEach(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});

/** Loaded late, because the app reads its server's address as it loads. */
export function openApp(server) {
  process.env.SALONSETU_SERVER_URL = server.url;
  const { App } = require('../../App');
  return render(<App />);
}

export const press = async name => fireEvent.press(await screen.findByRole('button', { name }));

export const openTab = async name => fireEvent.press(await screen.findByRole('tab', { name }));

export async function fill(values) {
  for (const [label, value] of Object.entries(values)) {
    fireEvent.changeText(await screen.findByLabelText(label), value);
  }
}

export const see = wanted =>
  waitFor(() => expect(screen.getAllByText(wanted)[0]).toBeOnTheScreen());

export async function signIn(server, email) {
  await fill({ Email: email });
  await press('Send code');
  await screen.findByLabelText('Code');
  await fill({ Code: await server.call('lastCodeFor', email) });
  await press('Sign in');
}
