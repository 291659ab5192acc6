import { mapColors } from '../../common/theme.js';

const createColorRule = (featureType, elementType, color) => ({
  featureType,
  elementType,
  stylers: [{ color }],
});

const createHiddenRule = (featureType, elementType) => ({
  featureType,
  elementType,
  stylers: [{ visibility: 'off' }],
});

/** Google Maps style. Apple Maps cannot be restyled and uses its own dark appearance. */
export const DARK_MAP_STYLE = [
  createColorRule('all', 'geometry', mapColors.land),
  createColorRule('all', 'labels.text.fill', mapColors.label),
  createColorRule('all', 'labels.text.stroke', mapColors.land),
  createColorRule('landscape.man_made', 'geometry', mapColors.urban),
  createColorRule('administrative', 'geometry.stroke', mapColors.border),
  createColorRule('road', 'geometry', mapColors.minorRoad),
  createColorRule('road.highway', 'geometry', mapColors.highway),
  createColorRule('water', 'geometry', mapColors.water),
  createHiddenRule('all', 'labels.icon'),
  createHiddenRule('poi', 'labels'),
  createHiddenRule('transit', 'all'),
];
