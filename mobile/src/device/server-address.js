/* global process */
import { Platform } from 'react-native';

// How an emulator reaches the computer that it runs on. A release build cannot fall back to it.
const DEVELOPMENT_SERVER = `http://${Platform.OS === 'android' ? '10.0.2.2' : 'localhost'}:4000`;

export const SERVER_URL = (process.env.SALONSETU_SERVER_URL || DEVELOPMENT_SERVER).replace(
  /\/$/,
  '',
);
