export { ModalLayer as TopLayer } from './ModalLayer';
