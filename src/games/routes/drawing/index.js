export { House } from './House';
export { RearRider, SideRider } from './riders';
export { Road } from './Road';
export { Scatter } from './Scatter';
export { Placed, Shape, Stroke } from './shapes';
export { Band, Bird, Cloud, Sun } from './sky';
export { Hill, Ridge, Rock, Strata } from './terrain';
export { Pine, Tree } from './trees';
