export { ClassViewScreen as default } from '../../../../features/classView';
