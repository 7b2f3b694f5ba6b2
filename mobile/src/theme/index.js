import { Platform } from 'react-native';

export const colors = {
  ground: '#f6f7fb',
  card: '#ffffff',
  well: '#f1f3f7',
  line: '#dfe3ea',
  ink: '#15171d',
  body: '#2a2d34',
  quiet: '#626873',
  // 3.1:1 on white, so for icons and marks. Text takes `accentStrong`.
  accent: '#f26a21',
  accentTint: '#fff4ed',
  accentStrong: '#b8460c',
  teal: '#0b7476',
  green: '#0f7a4e',
  blue: '#1f55e0',
  amber: '#8a5a00',
  rose: '#c2254b',
  onStrong: '#ffffff',
  scrim: '#15171d80',
  clear: 'transparent',
};

/** Each is a text colour with the pale tint that it sits on. */
export const tones = {
  neutral: { text: colors.quiet, tint: colors.well },
  accent: { text: colors.accentStrong, tint: colors.accentTint },
  teal: { text: colors.teal, tint: '#e4f4f4' },
  green: { text: colors.green, tint: '#e6f6ee' },
  blue: { text: colors.blue, tint: '#eaf0ff' },
  amber: { text: colors.amber, tint: '#fff4d9' },
  rose: { text: colors.rose, tint: '#fdecf0' },
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 28 };

export const corners = { sm: 8, md: 12, lg: 18, pill: 999 };

export const TOUCH = 44;

export const widths = { sidebarFrom: 900, sidebar: 232, reading: 760, listPane: 400, dialog: 480 };

// A browser needs the weight too, for scripts such as Devanagari that Inter leaves to its own fonts.
const font = (name, fontWeight) =>
  Platform.OS === 'web'
    ? { fontFamily: `${name}, system-ui, sans-serif`, fontWeight }
    : { fontFamily: name };

export const fonts = {
  regular: font('Inter-Regular', '400'),
  semiBold: font('Inter-SemiBold', '600'),
  extraBold: font('Inter-ExtraBold', '800'),
};

const face = (weighted, fontSize, lineHeight, color) => ({
  ...weighted,
  fontSize,
  lineHeight,
  color,
});

export const type = {
  hero: face(fonts.extraBold, 28, 34, colors.ink),
  title: face(fonts.extraBold, 22, 28, colors.ink),
  section: face(fonts.extraBold, 20, 26, colors.ink),
  heading: face(fonts.extraBold, 15, 21, colors.ink),
  strong: face(fonts.semiBold, 15, 21, colors.ink),
  body: face(fonts.regular, 15, 21, colors.body),
  label: face(fonts.semiBold, 12, 17, colors.ink),
  caption: face(fonts.regular, 12, 17, colors.quiet),
};

export const raised = { boxShadow: '0 6px 20px #15171d24' };
