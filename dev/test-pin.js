export const TEST_PIN = '2468'
