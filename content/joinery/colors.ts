export const JOINERY_COLORS = {
  white: '#FBFAF7',
  oak: '#C99F6E',
  walnut: '#8A6444',
  blue: '#4F7396',
  anthracite: '#454B54',
  black: '#2C3036',
  aluminium: '#C3C9CE',
} as const;
