export { EditClassScreen as default } from '../../../../features/classEditor';
