import { Linking } from 'react-native';

// What only a browser has. On a phone these have nothing to do.

export const IS_BROWSER = false;

export function resetAddress() {}

export function onOtherTabChange() {}

export function warnBeforeClosing() {}

export const openUrl = url => Linking.openURL(url);

/** `getUrl` resolves to the address, such as a signed link. */
export const openDownload = async getUrl => openUrl(await getUrl());
