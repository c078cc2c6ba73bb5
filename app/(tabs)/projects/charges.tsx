export { default } from '../costs/charges';
