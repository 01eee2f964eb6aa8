export { OpenFileScreen as default } from '../../features/openFile';
