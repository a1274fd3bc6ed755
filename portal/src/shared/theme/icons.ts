/** A loaded belt on three pulleys, on the 24-unit grid of `@mdi/js`, which has no conveyor. */
export const conveyorIcon =
  'M6 11h12a5 5 0 0 1 0 10H6a5 5 0 0 1 0-10m0 2a3 3 0 0 0 0 6h12a3 3 0 0 0 0-6z' +
  'M5 16a1.5 1.5 0 1 1 3 0a1.5 1.5 0 1 1-3 0M10.5 16a1.5 1.5 0 1 1 3 0a1.5 1.5 0 1 1-3 0' +
  'M16 16a1.5 1.5 0 1 1 3 0a1.5 1.5 0 1 1-3 0M5 9.5l5-6l3 3.5l2-2l4 4.5z';
