export const furnitureMessages = {
  errors: {
    furnitureDoesNotFit:
      'It would be {{shortfall}} too big: it needs {{needed}} and the room has {{available}}.',
    furnitureNotFound: 'This piece is no longer on the plan.',
    furnitureSizeOutOfRange: 'Enter a size from {{min}} to {{max}}.',
    furnitureAngleInvalid: 'Enter an angle in degrees, such as 90.',
    furnitureElevationOutOfRange: 'Enter a height above the floor from 0 to {{max}}.',
    furnitureClearanceOutOfRange: 'There is space for a distance from 0 to {{max}}.',
    furnitureTooFarFromOrigin: 'Furniture must stay within {{max}} of the plan’s centre.',
    furnitureLimitReached: 'A floor holds at most {{count}} pieces. Delete one to add another.',
  },
  notices: {
    furnitureLeftRecess: 'The recess is {{shortfall}} too narrow, so the piece moved out of it.',
    furnitureMarkedAsNotFitting: 'A piece does not fit: its room is {{shortfall}} too small.',
  },
};
