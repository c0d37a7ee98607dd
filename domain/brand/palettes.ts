/**
 * The colours of the app, public pages, mail and PDFs. Text colours reach 4.5:1 on page, card and
 * their own tint; field outlines reach 3:1.
 */
const light = {
  page: '#F3F4F6',
  card: '#FFFFFF',
  field: '#F9FAFB',
  divider: '#E5E7EB',
  outline: '#8892A4',
  text: '#111827',
  secondary: '#626875',
  placeholder: '#677080',
  primary: '#2563EB',
  success: '#0B7F59',
  warning: '#9C6406',
  error: '#DF1313',
  secondaryTint: '#EDEFF2',
  primaryTint: '#EFF6FF',
  successTint: '#ECFDF5',
  warningTint: '#FFFBEB',
  errorTint: '#FEF2F2',
  /** Text and icons on a filled control. */
  onFill: '#FFFFFF',
  wave: '#0B7EB2',
  scrim: 'rgba(0, 0, 0, 0.5)',
};

export type Palette = typeof light;

const dark: Palette = {
  page: '#111827',
  card: '#1F2937',
  field: '#111827',
  divider: '#374151',
  outline: '#6B7280',
  text: '#F9FAFB',
  secondary: '#9CA3AF',
  placeholder: '#9CA3AF',
  primary: '#60A5FA',
  success: '#10B981',
  warning: '#F59E0B',
  error: '#F87171',
  secondaryTint: '#2B3544',
  primaryTint: '#172554',
  successTint: '#052E22',
  warningTint: '#3B2506',
  errorTint: '#450A0A',
  onFill: '#111827',
  wave: '#0EA5E9',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

export const palettes = {light, dark};
