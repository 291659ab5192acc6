// React Native orders native children by zIndex, so negative values keep these before the pins.
export const TILE_Z_INDEX = -20;
export const ROUTE_Z_INDEX = -10;
