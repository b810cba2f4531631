export { writeFitActivity as default } from '../files/writeFitActivity.js';
