export { filterDigestOf } from './filterDigest';
export { isObstacle, readQuestion, type Obstacle, type Question } from './question';
export { captionOf, measureLabel, obstacleText } from './wording';
export { workOut, type AnswerContext, type Outcome } from './workOut';
