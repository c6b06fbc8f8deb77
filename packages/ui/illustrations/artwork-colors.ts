/** The colours of drawn objects, which stay the same in both colour schemes. */
export const artworkColors = {
  white: '#FFFFFF',
  black: '#111814',
  gold: '#FFC532',
  red: '#C3261C',
  green: '#1A9A5F',
  deepGreen: '#0A3D28',
  mint: '#BFE6D0',
  glass: '#1F2A25',
  outline: '#B9C0BA',
  lightGrey: '#DDE1DC',
  grey: '#7A847E',
  terracotta: '#D0653B',
  cream: '#FFF8E6',
  paleBlue: '#B5D9E0',
  brown: '#6B4028',
} as const;
