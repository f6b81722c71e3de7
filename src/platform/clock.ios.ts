export { timerClock as clock } from './timerClock';
