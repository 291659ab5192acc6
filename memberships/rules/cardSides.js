/** `field` is the membership field that holds the file name of the photo of `side`. */
export const CARD_SIDES = [
  { side: 'front', label: 'Front', field: 'frontPhotoFileName' },
  { side: 'back', label: 'Back', field: 'backPhotoFileName' },
];
