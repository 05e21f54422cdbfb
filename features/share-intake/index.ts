export { chooseToolForShare } from './chooseToolForShare';
