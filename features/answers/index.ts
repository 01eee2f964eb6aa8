export { AnswerScreen } from './AnswerScreen';
export { AnswerFigure, spokenAnswer } from './components/AnswerFigure';
export { openPinning } from './openPinning';
export { PinButton } from './PinButton';
export { useAnswers, type ShownAnswer } from './useAnswers';
