export { AnswerScreen as default } from '../../../../features/answers';
