const sharedColors = {
  brand: '#00C7BE',
  onBrand: '#052E2B',
  favorite: '#FF6F59',
  rating: '#F5A623',
  badge: '#C8372D',
  white: '#FFFFFF',
  black: '#000000',
  transparent: 'rgba(5, 46, 43, 0)',
  scrim: 'rgba(5, 30, 28, 0.5)',
  scrimStrong: 'rgba(5, 36, 34, 0.92)',
};

export const lightColors = {
  ...sharedColors,
  headerStart: '#00C7BE',
  headerEnd: '#6FE6DE',
  onHeader: '#052E2B',
  headerControl: 'rgba(255, 255, 255, 0.7)',
  headerTrack: 'rgba(5, 46, 43, 0.1)',
  primary: '#0B7A73',
  primaryTint: '#E3F6F4',
  selected: '#0A4D47',
  onSelected: '#FFFFFF',
  background: '#F5F8F8',
  surface: '#FFFFFF',
  border: '#E3EAE9',
  text: '#10201F',
  textMuted: '#5B6B6A',
  success: '#1A7A45',
  successTint: '#E4F5EA',
  warning: '#8A5A00',
  warningTint: '#FFF3DC',
  danger: '#C8372D',
  dangerTint: '#FDECEA',
  neutral: '#4F5F5E',
  neutralTint: '#E9EFEE',
  switchTrack: '#B9C6C5',
  backdrop: 'rgba(5, 30, 28, 0.5)',
};

export const darkColors = {
  ...sharedColors,
  headerStart: '#0A4D47',
  headerEnd: '#123634',
  onHeader: '#EEF5F4',
  headerControl: 'rgba(255, 255, 255, 0.12)',
  headerTrack: 'rgba(255, 255, 255, 0.1)',
  primary: '#3FD9D0',
  primaryTint: '#123634',
  selected: '#3FD9D0',
  onSelected: '#052E2B',
  background: '#0C1514',
  surface: '#152120',
  border: '#263533',
  text: '#EEF5F4',
  textMuted: '#9DB0AE',
  success: '#5FD394',
  successTint: '#13301F',
  warning: '#F5C063',
  warningTint: '#35290F',
  danger: '#FF8A7E',
  dangerTint: '#3A1D1A',
  neutral: '#B4C4C2',
  neutralTint: '#263533',
  switchTrack: '#4A5C5A',
  backdrop: 'rgba(48, 62, 60, 0.7)',
};

/** Colours of tiles, pins and row icons, the same in both appearances. */
export const accents = {
  coral: '#E8583F',
  magenta: '#C2489B',
  violet: '#7B5CD6',
  blue: '#2F7DE1',
  teal: '#12A39B',
  red: '#DC3F55',
  amber: '#D99100',
  green: '#3C9A56',
  orange: '#DD7420',
  pink: '#E0487F',
  indigo: '#5468D8',
  sky: '#2A93C4',
  purple: '#9450C8',
  slate: '#64808C',
};

/** Backgrounds on which white initials have a contrast of at least 4.5. */
export const avatarColors = ['#0A4D47', '#7B5CD6', '#B53A8E', '#2769C2', '#B5531A', '#2B7A42'];

/** Returns a six-digit hex colour at 13% opacity. */
export function getTint(color) {
  return `${color}21`;
}
