export const ROULETTE_SCREENS = <></>;
