/** The mark in a 100 x 100 view box, shared by the Logo component and the icon renderer. */
export const logoGeometry = {
  ringRadius: 34,
  ringWidth: 6,
  elapsedArcPath: 'M50 16A34 34 0 0 1 84 50',
  sprucePath: 'M50 26l10.5 16h-5.5l8.5 11h-5.5l8 10.5h-12.5v9h-7v-9h-12.5l8-10.5h-5.5l8.5-11h-5.5z',
};
