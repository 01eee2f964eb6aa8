export { NewClassScreen as default } from '../../features/classEditor';
