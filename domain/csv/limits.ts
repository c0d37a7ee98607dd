export const mostRows = 10_000;
export const mostColumns = 300;
export const mostMegabytes = 5;
