import { positionFrom } from './position';

export const findPosition = () => positionFrom(navigator.geolocation);
