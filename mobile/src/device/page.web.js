export const IS_BROWSER = true;

export const resetAddress = () => window.history.replaceState(null, '', '/app/');

export const onOtherTabChange = listener => window.addEventListener('storage', listener);

/** Gives the function that ends the warning. */
export function warnBeforeClosing() {
  const warn = event => event.preventDefault();
  window.addEventListener('beforeunload', warn);
  return () => window.removeEventListener('beforeunload', warn);
}

export const openUrl = async url => window.location.assign(url);

export async function openDownload(getUrl) {
  // Opened during the tap, since a tab opened after waiting for the server is blocked as a pop-up.
  const tab = window.open();
  try {
    (tab ?? window).location.assign(await getUrl());
  } catch (error) {
    tab?.close();
    throw error;
  }
}
