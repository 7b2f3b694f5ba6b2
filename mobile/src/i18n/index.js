import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import account from './en/account';
import admin from './en/admin';
import common from './en/common';
import orders from './en/orders';
import products from './en/products';
import shop from './en/shop';
import spreadsheets from './en/spreadsheets';
import stock from './en/stock';

const translation = { ...common, account, admin, orders, products, shop, spreadsheets, stock };

i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // React shows every value as text already.
  interpolation: { escapeValue: false },
});

/** For sentences written by the server or a schema: a translation lists them under their English. */
export const translateSentence = sentence =>
  i18next.t(sentence, {
    ns: 'sentences',
    keySeparator: false,
    nsSeparator: false,
    skipInterpolation: true,
  });
